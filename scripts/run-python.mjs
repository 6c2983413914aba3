// Runs the server's Python interpreter in the current directory with the given arguments.
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const serverDirectory = fileURLToPath(new URL('../server', import.meta.url));
const interpreterPath = `${serverDirectory}/.venv/bin/python`;

if (!existsSync(interpreterPath)) {
  console.error(
    "The server's packages are missing: run `python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements.lock`.",
  );
  process.exit(1);
}

const interpreter = spawn(interpreterPath, process.argv.slice(2), {
  env: { ...process.env, PYTHONPATH: serverDirectory },
  stdio: 'inherit',
});
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => interpreter.kill(signal));
}
interpreter.on('exit', exitCode => process.exit(exitCode ?? 1));
