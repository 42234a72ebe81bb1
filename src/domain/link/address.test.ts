import { parseAddress } from './address';
import { DEFAULT_PORT } from './protocol';

it.each([
  '192.0.2.24',
  ' 192 . 0 . 2 . 24 ',
  '192,0,2,24',
  '192 0 2 24',
  '192.000.002.024',
  '１９２。０。２。２４',
  '١٩٢٫٠٫٢٫٢٤',
  '192.0.2.24.',
  '1 92.0.2.2 4',
])('parses "%s" with the default port', text => {
  expect(parseAddress(text)).toEqual({ host: '192.0.2.24', port: DEFAULT_PORT });
});

it.each(['192.0.2.24:5000', '192.0.2.24 : 5000', '192,0,2,24,5000', 'ws://192.0.2.24:5000/'])(
  'parses the port of "%s"',
  text => {
    expect(parseAddress(text)).toEqual({ host: '192.0.2.24', port: 5000 });
  },
);

it.each([
  '',
  '192.0.2',
  '192.0.2.256',
  '192.0.2.24:0',
  '192.0.2.24:65536',
  'example.com',
  '192.0.2.2.4',
])('rejects "%s"', text => {
  expect(parseAddress(text)).toBeNull();
});
