import { startServerModule } from './server-process.mjs';

startServerModule(process.argv[2]);
