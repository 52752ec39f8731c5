import { parseLaunchArguments } from '@/dev/server/launch-arguments';

test('--feed and --photos configure the server', () => {
  expect(parseLaunchArguments(['--feed', 'feed', '--photos=images'])).toEqual({
    serverOptions: { feedDirectory: 'feed', photoDirectory: 'images' },
    expoArguments: [],
  });
});

test('every other argument goes to Expo, in order', () => {
  const { expoArguments } = parseLaunchArguments(['--port', '8090', '--feed', 'feed', '-c']);

  expect(expoArguments).toEqual(['--port', '8090', '-c']);
});

test('--feed without a value is rejected', () => {
  expect(() => parseLaunchArguments(['--feed'])).toThrow('--feed requires a directory');
});
