export { type Client, createClient, type TestUser } from './client';
export { openTestPlatform, scratchFolder } from './database';
export { startTestServer, type TestServer } from './server';
