//! The structure of books and the choice of their text. Nothing here performs I/O.

pub mod aliases;
pub mod block_file;
pub mod catalog;
pub mod contents;
pub mod genre;
mod groups;
pub mod leaves;
pub mod links;
pub mod outline;
pub mod passage;
mod prayer_groups;
pub mod quotation;
pub mod sectioning;
pub mod selection;
pub mod versions;
pub mod vowels;
