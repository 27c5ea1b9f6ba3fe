// ONNX Runtime would report to its maker, and crashes in doing so when the command line is long.
// Import this on the main thread: a worker's process.env is a copy that native code does not see.
process.env.ORT_DISABLE_TELEMETRY = '1';
