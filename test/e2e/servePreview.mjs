import { createServer } from 'node:http';
import serveFiles from 'serve-handler';

const PORT = 4173;

createServer((request, response) => serveFiles(request, response, { public: 'dev/dist' })).listen(
  PORT,
  'localhost',
);
