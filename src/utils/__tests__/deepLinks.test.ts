import { createProjectUrl, HOME_URL, parseProjectUrl } from '../deepLinks';

it.each([
  createProjectUrl('abc'),
  'countback:///project/abc',
  'countback://project/abc/',
  'countback://project/abc?source=widget',
])('reads the project id of %s', (url) => {
  expect(parseProjectUrl(url)).toBe('abc');
});

it.each([HOME_URL, 'countback://project/', 'countback://project/abc/edit', 'other://project/abc'])(
  'finds no project id in %s',
  (url) => {
    expect(parseProjectUrl(url)).toBeNull();
  },
);
