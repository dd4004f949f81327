import licenseData from '@/assets/licenses.json';
import packageManifest from '@/package.json';

it('has a notice for every dependency of the app; npm run generate:licenses adds new ones', () => {
  const names = licenseData.libraries.flatMap((notice) => notice.names);

  expect(Object.keys(packageManifest.dependencies).filter((name) => !names.includes(name))).toEqual([]);
});
