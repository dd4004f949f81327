mod support;

use std::alloc::{GlobalAlloc, Layout, System};
use std::cell::Cell;
use std::io::{ErrorKind, Result};
use std::sync::LazyLock;

use nekudot_vowelizer::{FORMAT_VERSION, Model, Vowelizer};
use proptest::prelude::*;

use support::{create_seeded_config, train_sample_model};

static FILE: LazyLock<Vec<u8>> = LazyLock::new(|| serialize_model(&train_sample_model()));

thread_local! {
    static MAX_ALLOCATION_SIZE: Cell<usize> = const { Cell::new(0) };
}

#[global_allocator]
static ALLOCATOR: RecordingAllocator = RecordingAllocator;

struct RecordingAllocator;

// SAFETY: both methods pass their arguments to `System` unchanged.
unsafe impl GlobalAlloc for RecordingAllocator {
    unsafe fn alloc(&self, layout: Layout) -> *mut u8 {
        MAX_ALLOCATION_SIZE.set(MAX_ALLOCATION_SIZE.get().max(layout.size()));
        unsafe { System.alloc(layout) }
    }

    unsafe fn dealloc(&self, pointer: *mut u8, layout: Layout) {
        unsafe { System.dealloc(pointer, layout) }
    }
}

fn serialize_model(model: &Model) -> Vec<u8> {
    let mut bytes = Vec::new();
    model.write_to(&mut bytes).unwrap();
    bytes
}

fn read_model(mut bytes: &[u8]) -> Result<Model> {
    Model::read_from(&mut bytes)
}

/// Also asserts that no allocation exceeds what a vector that doubles its capacity needs for `FILE`.
fn get_error_kind(bytes: &[u8]) -> Option<ErrorKind> {
    let size_limit = 4 * FILE.len();
    MAX_ALLOCATION_SIZE.set(0);
    let error = read_model(bytes).err();
    let max_size = MAX_ALLOCATION_SIZE.get();
    assert!(
        max_size <= size_limit,
        "allocated {max_size} bytes, expected at most {size_limit}"
    );
    error.map(|error| error.kind())
}

/// Weights fill most of the file, so the tables at its start and its last bytes get their own shares.
fn generate_offset() -> impl Strategy<Value = usize> {
    prop_oneof![
        0..16_usize,
        0..4096_usize,
        0..FILE.len(),
        FILE.len() - 16..FILE.len()
    ]
}

#[test]
fn training_is_deterministic() {
    assert!(serialize_model(&train_sample_model()) == *FILE);
}

#[test]
fn stored_model_gives_the_same_vowels() {
    let model = read_model(&FILE).unwrap();

    assert_eq!(Vowelizer::new(&model).vowelize_text("ספר חדש"), "סֵפֶר חָדָשׁ");
}

#[test]
fn error_names_another_format_version() {
    let error = read_model(&1_u32.to_le_bytes()).err().unwrap();

    assert_eq!(
        error.to_string(),
        format!("model has format version 1, expected {FORMAT_VERSION}")
    );
}

proptest! {
    #![proptest_config(create_seeded_config())]

    #[test]
    fn truncated_file_is_invalid(length in generate_offset()) {
        prop_assert_eq!(get_error_kind(&FILE[..length]), Some(ErrorKind::InvalidData));
    }

    #[test]
    fn file_with_changed_bytes_is_invalid(
        offset in generate_offset(),
        masks in prop::collection::vec(1..=u8::MAX, 1..8),
    ) {
        let mut bytes = FILE.clone();
        for (byte, mask) in bytes[offset..].iter_mut().zip(masks) {
            *byte ^= mask;
        }

        prop_assert_eq!(get_error_kind(&bytes), Some(ErrorKind::InvalidData));
    }

    #[test]
    fn file_with_inserted_bytes_is_invalid(
        offset in prop_oneof![generate_offset(), Just(FILE.len())],
        inserted in prop::collection::vec(any::<u8>(), 1..64),
    ) {
        let bytes = [&FILE[..offset], &inserted, &FILE[offset..]].concat();

        prop_assert_eq!(get_error_kind(&bytes), Some(ErrorKind::InvalidData));
    }
}
