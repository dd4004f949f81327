//! Tests through the real middleware and router, each with its own schema and mock provider.

mod aliases;
mod background_import;
mod catalog;
mod command_line;
mod commentaries;
mod contents;
mod download_builds;
mod download_files;
mod http;
mod prayer_books;
mod provider_failures;
mod publisher;
mod quoted_verses;
mod sections;
mod support;
mod versions;
mod voices;
mod vowels;
