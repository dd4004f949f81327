// Compares the mock provider with responses recorded from the real one.
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createProviderApp } from '@/dev/provider/app';
import { createDirectoryReader } from '@/dev/provider/corpus/Corpus';
import { getSharedCorpusDirectory } from '@/dev/stack/environment';

import { readCorpusJson } from './support/corpus';

type Fields = Record<string, unknown>;
type TextBody = Fields & {
  ref: string;
  versions: Fields[];
  available_versions: Fields[];
  warnings: Fields[];
};

const app = createProviderApp(createDirectoryReader(getSharedCorpusDirectory()));

async function requestJson<Body = Fields>(path: string): Promise<Body> {
  return (await (await app.request(path)).json()) as Body;
}

function readRecording<Body = Fields>(name: string): Body {
  return readCorpusJson<Body>(`recorded/${name}.json`);
}

function pickFields(body: Fields | undefined, names: string[]): Fields {
  return Object.fromEntries(names.map((name) => [name, body?.[name]]));
}

function omitFields(body: Fields | undefined, names: string[]): Fields {
  return Object.fromEntries(Object.entries(body ?? {}).filter(([name]) => !names.includes(name)));
}

function describeTypes(body: Fields | undefined): Fields {
  return Object.fromEntries(
    Object.entries(body ?? {}).map(([name, value]) => [name, Array.isArray(value) ? 'array' : typeof value]),
  );
}

describe('mock /api/v3/texts', () => {
  const refFields = [
    'ref',
    'heRef',
    'sections',
    'toSections',
    'sectionRef',
    'heSectionRef',
    'isSpanning',
    'spanningRefs',
  ];
  const bookFields = [
    'title',
    'book',
    'heTitle',
    'indexTitle',
    'heIndexTitle',
    'categories',
    'primary_category',
    'type',
  ];
  const structureFields = [
    'isComplex',
    'isDependant',
    'collectiveTitle',
    'textDepth',
    'sectionNames',
    'addressTypes',
  ];
  const comparedFields = [...refFields, ...bookFields, ...structureFields, 'firstAvailableSectionRef'];

  for (const name of [
    'berakhot-default-2026-09-27',
    'genesis-1-1-2-1',
    'micah-6-6-8-2026-09-29',
    'rashi-on-genesis',
    'siddur-ashkenaz-weekday-shacharit-blessings-of-the-shema-first-blessin',
    'v3-connections-berakhot-section-2026-09-06',
    'v3-connections-genesis-section-2026-09-06',
    'v3-connections-rashi-range-2026-09-06',
    'v3-connections-rashi-section-2026-09-06',
  ]) {
    const recorded = readRecording<TextBody>(`v3_texts/${name}`);
    const path = `/api/v3/texts/${encodeURIComponent(recorded.ref)}`;

    it(`has the recorded field names for ${recorded.ref}`, async () => {
      const body = await requestJson<TextBody>(path);

      assert.deepEqual(Object.keys(body).sort(), Object.keys(recorded).sort());
      assert.deepEqual(
        Object.keys(body.versions[0] ?? {}).sort(),
        Object.keys(recorded.versions[0] ?? {}).sort(),
      );
    });

    it(`has the recorded values for ${recorded.ref}`, async () => {
      assert.deepEqual(
        pickFields(await requestJson(path), comparedFields),
        pickFields(recorded, comparedFields),
      );
    });
  }

  for (const name of ['berakhot-section', 'genesis-section']) {
    const recorded = readRecording<TextBody>(`v3_texts/v3-connections-${name}-2026-09-06`);
    const path = `/api/v3/texts/${encodeURIComponent(recorded.ref)}?version=primary&version=translation`;

    it(`has the recorded field types and adjacent sections for ${recorded.ref}`, async () => {
      const body = await requestJson(path);

      assert.deepEqual(describeTypes(body), describeTypes(recorded));
      assert.deepEqual(pickFields(body, ['next', 'prev']), pickFields(recorded, ['next', 'prev']));
    });

    it(`selects the recorded default versions for ${recorded.ref}`, async () => {
      const names = [
        'versionTitle',
        'license',
        'language',
        'languageFamilyName',
        'isSource',
        'isPrimary',
        'direction',
      ];

      const { versions } = await requestJson<TextBody>(path);

      assert.deepEqual(
        new Set(versions.map((version) => pickFields(version, names))),
        new Set(recorded.versions.map((version) => pickFields(version, names))),
      );
    });
  }

  it('has the recorded text of Berakhot 2a:1', async () => {
    const recorded = readRecording<TextBody>('v3_texts/berakhot-missing-french-2026-09-27');

    const { versions } = await requestJson<TextBody>('/api/v3/texts/Berakhot_2a.1');

    assert.equal(versions[0]?.text, recorded.versions[0]?.text);
  });

  it('tells a number at the end of a node title from the address', async () => {
    const ref = 'Chafetz Chaim, Part One, The Prohibition Against Lashon Hara, Principle 1 2';

    const { sections } = await requestJson(`/api/v3/texts/${encodeURIComponent(ref)}`);

    assert.deepEqual(sections, ['2']);
  });

  it('warns about a missing language with the recorded code', async () => {
    const { warnings } = await requestJson<TextBody>(
      '/api/v3/texts/Berakhot_2a.1?version=primary&version=french',
    );

    assert.match(
      JSON.stringify(warnings),
      /^\[\{"french":\{"warning_code":102,"message":"We do not have the language/,
    );
  });

  for (const [ref, status] of [
    ['No Such Book 1', 404],
    ['Berakhot 65a', 404],
    ['Berakhot 1a', 404],
    ['Pesachim 2a', 404],
    ['Siddur Ashkenaz, Weekday', 400],
  ] as const) {
    it(`answers ${ref} with status ${status}`, async () => {
      assert.equal((await app.request(`/api/v3/texts/${encodeURIComponent(ref)}`)).status, status);
    });
  }
});

describe('mock /api/shape', () => {
  for (const [title, name] of [
    ['Berakhot', 'shape-berakhot'],
    ['Genesis', 'shape-genesis-2026-08-30'],
  ]) {
    it(`equals the recording for ${title}`, async () => {
      assert.deepEqual(await requestJson(`/api/shape/${title}`), readRecording(`shape/${name}`));
    });
  }

  it('has the recorded field types for a complex book and its leaves', async () => {
    const recorded = readRecording<Fields & { chapters: Fields[] }>('shape/documented-complex');

    const [shape] = await requestJson<(typeof recorded)[]>('/api/shape/Siddur_Ashkenaz');

    assert.deepEqual(describeTypes(shape), describeTypes(recorded));
    assert.deepEqual(describeTypes(shape?.chapters[0]), describeTypes(recorded.chapters[0]));
  });
});

describe('mock index records', () => {
  it('has the recorded field types in a raw record', async () => {
    const record = await requestJson('/api/v2/raw/index/Berakhot');

    assert.deepEqual(describeTypes(record), describeTypes(readRecording('index/index-berakhot')));
  });

  it('has the recorded titles and section names in an expanded record', async () => {
    const names = ['title', 'heTitle', 'depth', 'addressTypes', 'sectionNames', 'heSectionNames'];
    const recorded = readRecording<{ schema: Fields }>('index/index-genesis-2026-09-01');

    const { schema } = await requestJson<typeof recorded>('/api/v2/index/Genesis');

    assert.deepEqual(pickFields(schema, names), pickFields(recorded.schema, names));
  });

  it('leaves the fields of the export out of the table of contents', async () => {
    assert.doesNotMatch(
      await (await app.request('/api/index')).text(),
      /"(firstSection|enComplete|heComplete)"/,
    );
  });
});

describe('mock /api/texts/versions', () => {
  it('has the recorded field names', async () => {
    const [recorded] = readRecording<Fields[]>('versions/versions-mekhilta-drs');

    const [version] = await requestJson<Fields[]>('/api/texts/versions/Berakhot');

    assert.deepEqual(Object.keys(version ?? {}).sort(), Object.keys(recorded ?? {}).sort());
  });
});

describe('mock /api/links', () => {
  // These fields depend on data that the corpus lacks or has from another date.
  const ignoredFields = ['_id', 'sourceHasEn', 'compDate', 'inline_reference', 'displayedText'];
  const getKey = (link: Fields): string => `${link.anchorRef} | ${link.ref}`;

  for (const [ref, name] of [
    ['Berakhot_2a', 'berakhot-2a'],
    ['Berakhot_34b', 'berakhot-34b'],
    ['Genesis_43', 'genesis-43'],
    ['Shabbat_74b', 'shabbat-74b'],
    ['Mishnah_Bava_Kamma_3', 'mishnah-bava-kamma-3'],
    ['Shulchan_Arukh,_Orach_Chayim_10', 'shulchan-arukh-orach-chayim-10'],
  ]) {
    it(`has the recorded values for the links of ${ref} that are in both sources`, async () => {
      const recordedLinks = new Map(
        readRecording<Fields[]>(`links/${name}`).map((link) => [getKey(link), link]),
      );

      const links = await requestJson<Fields[]>(`/api/links/${ref}?with_text=0`);

      const commonLinks = links.filter((link) => recordedLinks.has(getKey(link)));
      assert.ok(
        commonLinks.length > links.length / 2,
        `Only ${commonLinks.length} of ${links.length} are recorded`,
      );
      for (const link of commonLinks) {
        assert.deepEqual(
          omitFields(link, ignoredFields),
          omitFields(recordedLinks.get(getKey(link)), ignoredFields),
        );
      }
    });
  }

  it('filters by category', async () => {
    const links = await requestJson<Fields[]>('/api/links/Genesis_1.1?category=Targum');

    assert.deepEqual(
      links.map(({ ref }) => ref),
      ['Onkelos Genesis 1:1'],
    );
  });
});

describe('mock errors', () => {
  for (const [path, name] of [
    ['/api/links/__missing_generated_client_probe__', 'links-error-2026-08-30'],
    ['/api/texts/versions/__missing_generated_client_probe__', 'versions-error-2026-08-30'],
    ['/api/shape/Torah', 'shape-error-2026-08-30'],
    ['/api/links/Berakhot_65a', 'v1-texts-past-last-folio'],
  ] as const) {
    it(`answers ${path} with status 200 and the recorded body`, async () => {
      const response = await app.request(path);

      assert.deepEqual([response.status, await response.json()], [200, readRecording(`errors/${name}`)]);
    });
  }
});
