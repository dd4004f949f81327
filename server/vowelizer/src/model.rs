//! The trained model and its file format.

use std::io::{Error, ErrorKind, Read, Result, Write};

use borsh::{BorshDeserialize, BorshSerialize};

use crate::checksum::ChecksumStream;
use crate::evidence::Scorers;
use crate::paragraph::Paragraph;
use crate::ranker::Ranker;
use crate::spelling::hash_pronunciation;
use crate::stem_history::StemHistory;
use crate::word::Word;

/// Increase it with every change to the features, the hashes or the stored fields.
pub const FORMAT_VERSION: u32 = 4;
const TIE_BREAK_WEIGHT: f32 = 0.01;

#[derive(BorshSerialize, BorshDeserialize)]
pub struct Model {
    pub(crate) scorers: Scorers,
    pub(crate) ranker: Ranker,
}

impl Model {
    /// Writes `FORMAT_VERSION`, the fields, and the checksum of both.
    pub fn write_to(&self, writer: &mut dyn Write) -> Result<()> {
        let mut writer = ChecksumStream::new(writer);
        FORMAT_VERSION.serialize(&mut writer)?;
        self.serialize(&mut writer)?;
        writer.checksum().serialize(&mut writer)?;
        writer.flush()
    }

    /// Fails with `InvalidData` for a truncated or corrupted file. The tables hold indexes into each
    /// other, so a model that loaded with a changed byte could panic when used.
    pub fn read_from(reader: &mut dyn Read) -> Result<Self> {
        let mut reader = ChecksumStream::new(reader);
        let format_version = u32::deserialize_reader(&mut reader)?;
        if format_version != FORMAT_VERSION {
            let message =
                format!("model has format version {format_version}, expected {FORMAT_VERSION}");
            return Err(Error::new(ErrorKind::InvalidData, message));
        }
        let model = Self::deserialize_reader(&mut reader)?;
        let checksum = reader.checksum();
        let stored_checksum: u64 = borsh::from_reader(&mut reader)?;
        if checksum != stored_checksum {
            let message = format!("model has checksum {checksum:x}, expected {stored_checksum:x}");
            return Err(Error::new(ErrorKind::InvalidData, message));
        }
        Ok(model)
    }

    /// Chooses the likeliest pronunciation of the word at `index`, and then its likeliest marks.
    pub(crate) fn choose_reading(
        &self,
        paragraph: &Paragraph,
        index: usize,
        history: &mut StemHistory,
    ) -> Word {
        let evidence = self.scorers.gather_evidence(paragraph, index);
        if let [word] = evidence.words[..] {
            return word;
        }
        let mut probabilities = self.ranker.compute_probabilities(&evidence);
        if !evidence.is_frequent {
            probabilities = history.reweight_readings(&evidence.words, &probabilities);
        }
        let pronunciations: Vec<u32> = evidence.words.iter().map(hash_pronunciation).collect();
        let compute_score = |index: usize| {
            let homophone_indexes = (0..pronunciations.len())
                .filter(|&other| pronunciations[other] == pronunciations[index]);
            homophone_indexes
                .map(|other| probabilities[other])
                .sum::<f32>()
                + TIE_BREAK_WEIGHT * probabilities[index]
        };
        let best_index = (0..evidence.words.len())
            .max_by(|&left, &right| compute_score(left).total_cmp(&compute_score(right)));
        best_index.map_or(paragraph.tokens[index].word, |index| evidence.words[index])
    }
}
