import { Option, type Command } from 'commander';

import {
  BASE_LAYER,
  createCommentaryLayer,
  createEmptyCycle,
  listCommentatorIds,
  QUOTED_VERSES_LAYER,
  TRANSLATION_LAYER,
  type Layer,
} from '@/domain/cycles/cycle';
import { getStepText, listSectionSteps } from '@/domain/cycles/steps';
import type { Catalog } from '@/domain/library/types';
import { GRANULARITIES, type Granularity } from '@/domain/settings/settings';
import { formatEndMarker } from '@/i18n/formatters';
import { fetchCatalog } from '@/services/api/books';
import { fetchSection } from '@/services/api/sections';

import { api, resolveSectionRef } from './library';
import { printRecords } from './output';

export function addReaderCommands(program: Command): void {
  program
    .command('print-section')
    .description('print each base paragraph with all marks, then the end marker')
    .argument('<REF>', 'a section, such as "Berakhot 2a"')
    .action(printSection);
  program
    .command('cycle-paragraph')
    .description('print the text after each press, up to the return to the base text')
    .argument('<REF>', 'a section, such as "Berakhot 2a"')
    .argument('<PARAGRAPH_NUMBER>', 'counted from 1')
    .argument('<LAYER...>', 'the English name of a commentator, translation or quotedVerses')
    .addOption(new Option('--granularity <GRANULARITY>').choices(GRANULARITIES).default('whole'))
    .action(cycleParagraph);
}

async function printSection(ref: string): Promise<void> {
  const { id } = await resolveSectionRef(await fetchCatalog(api), ref);
  const section = await fetchSection(api, id, []);
  const paragraphSteps = listSectionSteps(section, [BASE_LAYER], { textLang: 'he', granularity: 'whole' });
  printRecords([
    ...paragraphSteps.map(([baseStep]) => getStepText(baseStep)),
    formatEndMarker(section, 'en'),
  ]);
}

async function cycleParagraph(
  ref: string,
  paragraphNumber: string,
  layerNames: string[],
  { granularity }: { granularity: Granularity },
): Promise<void> {
  const catalog = await fetchCatalog(api);
  const layers = [BASE_LAYER, ...layerNames.map((layerName) => resolveLayer(catalog, layerName))];
  const { id } = await resolveSectionRef(catalog, ref);
  const section = await fetchSection(api, id, listCommentatorIds([{ ...createEmptyCycle(1), layers }]));
  const steps = listSectionSteps(section, layers, { textLang: 'he', granularity })[
    Number(paragraphNumber) - 1
  ];
  if (!steps) {
    throw new Error(
      `PARAGRAPH_NUMBER must be from 1 to ${section.paragraphs.length} in ${section.ref}, received "${paragraphNumber}"`,
    );
  }
  printRecords(steps.slice(1).map(getStepText));
}

function resolveLayer(catalog: Catalog, layerName: string): Layer {
  const normalizeName = (name: string): string => name.toLowerCase().replace(/[^a-z0-9]/g, '');
  const name = normalizeName(layerName);
  const textLayer = [TRANSLATION_LAYER, QUOTED_VERSES_LAYER].find(({ kind }) => normalizeName(kind) === name);
  if (textLayer) return textLayer;
  const commentator = catalog.commentators.find(({ nameEn }) => normalizeName(nameEn) === name);
  if (!commentator) {
    throw new Error(
      `LAYER "${layerName}" is not a commentator in the catalogue, translation or quotedVerses`,
    );
  }
  return createCommentaryLayer(commentator.id, commentator.nameEn, commentator.nameHe);
}
