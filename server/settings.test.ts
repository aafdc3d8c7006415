import { readSettings } from './settings';

test('by default it serves loopback alone, on the embedded database, and trusts no proxy', () => {
  expect(readSettings({ PORT: ' ', DATABASE_URL: '' })).toMatchObject({
    host: '127.0.0.1',
    publicUrl: 'http://localhost:3000',
    databaseUrl: undefined,
    trustProxy: false,
    allowTestPayments: false,
  });
});

test.each([
  ['PUBLIC_URL', 'https://Shoes.example.org/', { publicUrl: 'https://shoes.example.org' }],
  ['TRUST_PROXY', 'true', { trustProxy: 1 }],
  ['TRUST_PROXY', '0', { trustProxy: false }],
  ['TRUST_PROXY', '10.0.0.0/8, ::1', { trustProxy: ['10.0.0.0/8', '::1'] }],
  ['ALLOW_TEST_PAYMENTS', '0', { allowTestPayments: false }],
])('%s=%s is understood', (name, value, expected) => {
  expect(readSettings({ [name]: value })).toMatchObject(expected);
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['HOST', 'http://x'],
  ['PUBLIC_URL', 'shoes.example.org'],
  ['PUBLIC_URL', 'https://example.org/shoes'],
  ['DATABASE_URL', 'mysql://user:hunter2@db/shoes'],
  ['SMTP_URL', 'mail.example.org'],
  ['TRUST_PROXY', 'nginx'],
  ['ALLOW_TEST_PAYMENTS', 'maybe'],
  ['RATE_LIMIT_FACTOR', '0'],
  ['METRICS_TOKEN', 'hunter2'],
])('%s=%s gets one line that names it and repeats no secret', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must (?!.*hunter2).*\\.$`));
});
