//! The voice packs, embedded in the executable.

use std::sync::LazyLock;

use sha2::{Digest, Sha256};

use crate::api::{Accent, Voice, VoiceList};
use crate::error::{AppError, AppResult};

pub const LICENSE: &str = include_str!("../../assets/voices/LICENSE");

static LITVISH_BYTES: &[u8] = include_bytes!("../../assets/voices/litvish.pack");
static CHASSIDISH_BYTES: &[u8] = include_bytes!("../../assets/voices/chassidish.pack");
static PACKS: LazyLock<[VoicePack; 2]> = LazyLock::new(|| {
    [
        VoicePack::new(Accent::Litvish, LITVISH_BYTES),
        VoicePack::new(Accent::Chassidish, CHASSIDISH_BYTES),
    ]
});

pub struct VoicePack {
    pub voice: Voice,
    pub bytes: &'static [u8],
}

impl VoicePack {
    fn new(accent: Accent, bytes: &'static [u8]) -> Self {
        let voice = Voice {
            accent,
            sha256: hex::encode(Sha256::digest(bytes)),
            byte_count: bytes.len() as u32,
            license: LICENSE,
        };
        Self { voice, bytes }
    }
}

pub fn list_voices() -> VoiceList {
    VoiceList {
        voices: PACKS.iter().map(|pack| pack.voice.clone()).collect(),
    }
}

pub fn require_pack(accent: &str) -> AppResult<&'static VoicePack> {
    let pack = PACKS
        .iter()
        .find(|pack| accent.parse() == Ok(pack.voice.accent));
    pack.ok_or_else(|| AppError::NotFound {
        resource: "voice",
        id: accent.to_owned(),
    })
}
