import { Duplex } from 'node:stream';
import type { MessagePort } from 'node:worker_threads';

/** What node-postgres needs of a socket, over a port to the database's thread. */
export class ThreadSocket extends Duplex {
  private port?: MessagePort;

  constructor(private readonly dial: () => Promise<MessagePort>) {
    super({ allowHalfOpen: false });
  }

  connect(): void {
    this.dial().then(
      (port) => {
        if (this.destroyed) return port.close();
        this.port = port;
        port.on('message', (reply: Uint8Array) => this.push(reply));
        port.on('close', () => this.destroy());
        this.emit('connect');
      },
      (error: Error) => this.destroy(error),
    );
  }

  setNoDelay(): void {}

  ref(): void {}

  override _read(): void {}

  // node-postgres corks the messages of one query, so each write is one whole request.
  override _writev(chunks: { chunk: Buffer }[], done: () => void): void {
    const request = new Uint8Array(Buffer.concat(chunks.map(({ chunk }) => chunk)));
    this.port?.postMessage(request, [request.buffer]);
    done();
  }

  override _final(done: () => void): void {
    done();
    this.destroy();
  }

  override _destroy(error: Error | null, done: (error: Error | null) => void): void {
    this.port?.close();
    done(error);
  }
}
