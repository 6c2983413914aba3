// Starts the API, Metro and the browser preview, and stops all three together.
import concurrently from 'concurrently';

const { result } = concurrently(
  [
    {
      name: 'api',
      command: 'npm run --silent dev:server',
      prefixColor: 'green',
    },
    {
      name: 'preview',
      command: 'npm run --silent dev:preview',
      prefixColor: 'blue',
    },
    {
      name: 'metro',
      command: 'react-native start --no-interactive',
      prefixColor: 'yellow',
    },
  ],
  { killOthersOn: ['failure', 'success'], padPrefix: true },
);

result.catch(() => {
  process.exitCode = 1;
});
