import type { Service } from '../../src/service';
import type { Task } from '../../src/task';

/** Runs a command's task, and returns its stdout lines. */
export async function runQuietly<Input>(
  service: Service,
  task: Task<Input>,
  input: Input,
): Promise<string[]> {
  const lines: string[] = [];
  const signal = new AbortController().signal;
  await service.runTask(task.name, input, { result: (line) => lines.push(line), progress() {}, signal });
  return lines;
}
