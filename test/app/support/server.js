import { startTestServer } from '../../helpers/testServer';

// The real server on a throwaway database, one for each test file that imports this module.
export let server;

beforeAll(async () => {
  server = await startTestServer();
});

afterEach(() => server?.translator.startEngine());

afterAll(() => server?.stopServer());
