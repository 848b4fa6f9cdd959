// The guard as a function. Names are resolved by a table, and nothing is contacted.
import { isIP } from 'node:net';
import { expect, test } from 'vitest';
import { ForbiddenAddress, guardAddress } from '../addressGuard';

const NAMES: Record<string, string[]> = {
  'shop.test': ['93.184.215.14', '2606:2800:21f::1'],
  'erp.test': ['10.1.2.3'],
  'both.test': ['93.184.215.14', '127.0.0.1'],
  'mapped.test': ['::ffff:192.168.0.1'],
};

const guard = (url: string, allowed: string[] = []) =>
  guardAddress(url, allowed, async host =>
    NAMES[host].map(address => ({ address, family: isIP(address) }))
  );

test.each([
  'shop.test',
  'http://shop.test',
  'ftp://shop.test',
  'file:///tmp/hook',
  'https://localhost',
  'https://app.LOCALHOST./',
  'https://127.0.0.1',
  'https://127.1',
  'https://2130706433',
  'https://0x7f.0.0.1',
  'https://0.0.0.0',
  'https://10.0.0.1',
  'https://172.16.0.1',
  'https://192.168.1.1',
  'https://100.64.0.1',
  'https://169.254.1.1',
  'https://224.0.0.1',
  'https://[::]',
  'https://[::1]',
  'https://[fe80::1]',
  'https://[fd00::1]',
  'https://[::ffff:127.0.0.1]',
  'https://[::127.0.0.1]',
  'https://[64:ff9b::10.0.0.1]',
  'https://[2002:a00:1::]',
  'https://shop.test@127.0.0.1',
  'https://erp.test',
  'https://both.test',
  'https://mapped.test',
])('%s is forbidden', url =>
  expect(guard(url, ['other.test'])).rejects.toThrow(ForbiddenAddress)
);

test('a public host gives the addresses that were checked', async () => {
  expect(await guard('https://shop.test:8443/hook?a=1')).toEqual([
    { address: '93.184.215.14', family: 4 },
    { address: '2606:2800:21f::1', family: 6 },
  ]);
});

test.each([
  ['http://ERP.test:8080/hook', 'erp.test'],
  ['http://10.0.0.5:8080', '10.0.0.5:8080'],
  ['http://[::1]:8080', '::1'],
])('%s is allowed by the host %s', async (url, host) => {
  expect(await guard(url, [host])).toHaveLength(1);
});

test('a host that is allowed with a port is allowed on no other', () =>
  expect(guard('http://10.0.0.5:22', ['10.0.0.5:8080'])).rejects.toThrow(
    ForbiddenAddress
  ));
