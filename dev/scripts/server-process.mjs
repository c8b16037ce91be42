import { spawn, spawnSync } from 'node:child_process';

const PYTHON_ARGUMENTS = ['-C', 'server', 'run', 'python'];

/** Runs `python -m moduleName` in the server's environment. This process exits when it does. */
export function startServerModule(moduleName) {
  const importCheck = spawnSync('poetry', [...PYTHON_ARGUMENTS, '-c', 'import flask']);
  if (importCheck.status !== 0) {
    console.error(
      "The server's packages are missing. Install Poetry, then run: poetry -C server install",
    );
    process.exit(1);
  }
  return superviseProcess(
    spawn('poetry', [...PYTHON_ARGUMENTS, '-m', moduleName], {
      stdio: ['ignore', 'inherit', 'inherit'],
    }),
  );
}

/** Ties the lifetimes of `child` and this process together. */
export function superviseProcess(child) {
  child.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('exit', () => child.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill());
  return child;
}
