//! Pure functions on the provider's strings: markup, references, titles and licences.

pub mod hebrew;
pub mod html;
pub mod license;
pub mod plain_text;
pub mod reference;
mod residue;
pub mod slug;

use regex::Regex;

pub fn compile_regex(pattern: &'static str) -> Regex {
    Regex::new(pattern).expect("pattern is a valid literal")
}
