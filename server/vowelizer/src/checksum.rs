//! Computes the FNV-1a hash of the bytes that pass through a reader or a writer.

use std::io::{Read, Result, Write};

const OFFSET_BASIS: u64 = 0xCBF2_9CE4_8422_2325;
const PRIME: u64 = 0x100_0000_01B3;

pub struct ChecksumStream<T> {
    inner: T,
    checksum: u64,
}

impl<T> ChecksumStream<T> {
    pub fn new(inner: T) -> Self {
        Self {
            inner,
            checksum: OFFSET_BASIS,
        }
    }

    pub fn checksum(&self) -> u64 {
        self.checksum
    }

    fn update_checksum(&mut self, bytes: &[u8]) {
        self.checksum = bytes.iter().fold(self.checksum, |checksum, &byte| {
            (checksum ^ u64::from(byte)).wrapping_mul(PRIME)
        });
    }
}

impl<T: Read> Read for ChecksumStream<T> {
    fn read(&mut self, buffer: &mut [u8]) -> Result<usize> {
        let byte_count = self.inner.read(buffer)?;
        self.update_checksum(&buffer[..byte_count]);
        Ok(byte_count)
    }
}

impl<T: Write> Write for ChecksumStream<T> {
    fn write(&mut self, buffer: &[u8]) -> Result<usize> {
        let byte_count = self.inner.write(buffer)?;
        self.update_checksum(&buffer[..byte_count]);
        Ok(byte_count)
    }

    fn flush(&mut self) -> Result<()> {
        self.inner.flush()
    }
}
