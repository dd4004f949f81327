//! Bounds the disk space of scans, which anyone can send.

use std::sync::Arc;
use std::sync::atomic::{AtomicU64, Ordering::Relaxed};

use crate::error::{AppError, AppResult};
use crate::models::scan::sum_byte_counts;
use crate::publishing::MEGABYTE;
use crate::services::AppState;

pub(super) struct ScanQuota {
    max_byte_count: u64,
    /// The scans of all instances, as last read from the database.
    stored_byte_count: AtomicU64,
    /// This instance's uploads in progress.
    staged_byte_count: AtomicU64,
}

/// The space of one upload in progress. Dropping it frees the space.
pub(super) struct Reservation {
    quota: Arc<ScanQuota>,
    byte_count: u64,
}

pub async fn read_free_byte_count(state: &AppState) -> AppResult<u64> {
    let max_byte_count = state.publisher.scan_quota.max_byte_count;
    Ok(max_byte_count.saturating_sub(sum_byte_counts(&state.pool).await?))
}

impl ScanQuota {
    pub fn new(max_megabyte_count: u32) -> Self {
        Self {
            max_byte_count: u64::from(max_megabyte_count) * MEGABYTE,
            stored_byte_count: AtomicU64::new(0),
            staged_byte_count: AtomicU64::new(0),
        }
    }

    pub fn set_stored_byte_count(&self, byte_count: u64) {
        self.stored_byte_count.store(byte_count, Relaxed);
    }

    /// Fails unless `byte_count` fits beside the stored scans and the uploads in progress.
    pub fn require_free_space(&self, byte_count: u64) -> AppResult<()> {
        let used = self.stored_byte_count.load(Relaxed) + self.staged_byte_count.load(Relaxed);
        self.validate_total(used + byte_count)
    }

    fn validate_total(&self, byte_count: u64) -> AppResult<()> {
        if byte_count > self.max_byte_count {
            return Err(AppError::StorageFull {
                quota_megabyte_count: self.max_byte_count / MEGABYTE,
            });
        }
        Ok(())
    }
}

impl Reservation {
    /// Starts empty, so that a client cannot hold space by declaring bytes that it never sends.
    pub fn new(quota: Arc<ScanQuota>) -> Self {
        Self {
            quota,
            byte_count: 0,
        }
    }

    pub fn byte_count(&self) -> u64 {
        self.byte_count
    }

    pub fn add_bytes(&mut self, byte_count: u64) -> AppResult<()> {
        self.byte_count += byte_count;
        self.quota.staged_byte_count.fetch_add(byte_count, Relaxed);
        self.quota.require_free_space(0)
    }

    /// Moves the space to the stored scans. `stored_byte_count` is their total, with this one.
    pub fn commit(self, stored_byte_count: u64) -> AppResult<()> {
        self.quota.validate_total(stored_byte_count)?;
        self.quota.set_stored_byte_count(stored_byte_count);
        Ok(())
    }
}

impl Drop for Reservation {
    fn drop(&mut self) {
        self.quota
            .staged_byte_count
            .fetch_sub(self.byte_count, Relaxed);
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn uploads_in_progress_share_the_quota() {
        let quota = Arc::new(ScanQuota::new(1));
        let mut first = Reservation::new(quota.clone());
        first.add_bytes(600_000).unwrap();

        let result = Reservation::new(quota).add_bytes(600_000);

        assert!(matches!(result, Err(AppError::StorageFull { .. })));
    }

    #[test]
    fn upload_is_refused_if_another_instance_took_its_space() {
        let mut reservation = Reservation::new(Arc::new(ScanQuota::new(1)));
        reservation.add_bytes(600_000).unwrap();

        let result = reservation.commit(1_200_000);

        assert!(matches!(result, Err(AppError::StorageFull { .. })));
    }

    #[test]
    fn refused_upload_frees_its_space() {
        let quota = Arc::new(ScanQuota::new(1));
        Reservation::new(quota.clone())
            .add_bytes(2_000_000)
            .unwrap_err();

        assert!(Reservation::new(quota).add_bytes(1_048_576).is_ok());
    }
}
