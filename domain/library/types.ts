import type { components } from '@/domain/api.generated';

type Schemas = components['schemas'];

export type ApiError = Schemas['ApiError'];
export type Approval = Schemas['Approval'];
export type Book = Schemas['Book'];
export type BookContents = Schemas['BookContents'];
export type Catalog = Schemas['Catalog'];
export type Category = Schemas['Category'];
export type Comment = Schemas['Comment'];

export type Commentator = Schemas['Commentator'];
export type Edition = Schemas['Edition'];
export type Paragraph = Schemas['Paragraph'];
export type QuotedVerse = Schemas['QuotedVerse'];
export type ScanManifest = Schemas['ScanManifest'];
export type Section = Schemas['Section'];
export type SectionGroup = Schemas['SectionGroup'];
export type SectionSummary = Schemas['SectionSummary'];
export type TextSpan = Schemas['TextSpan'];
