use std::sync::Arc;
use std::time::Duration;

use reqwest::Url;
use tokio::sync::{Semaphore, watch};

use super::mail::Mailer;
use super::rate_limit::ClientRateLimit;
use super::scan_quota::ScanQuota;
use super::sessions::SigningKey;
use crate::config::PublisherConfig;
use crate::models::change::ChangeCounters;

/// Each check takes 19 MB of memory.
const MAX_CONCURRENT_PASSWORD_CHECK_COUNT: usize = 2;
/// A manifest of 32 MB takes several times that once it is parsed, and anyone can send one.
const MAX_CONCURRENT_MANIFEST_COUNT: usize = 1;

pub struct PublisherState {
    pub(crate) public_url: Option<Url>,
    pub(crate) trusted_proxy_count: usize,
    pub(super) signing_key: SigningKey,
    pub(super) mailer: Option<Mailer>,
    pub(super) counters: watch::Sender<ChangeCounters>,
    pub(super) sign_in_limit: ClientRateLimit,
    pub(super) scan_upload_limit: ClientRateLimit,
    pub(super) scan_quota: Arc<ScanQuota>,
    pub(super) password_check_permits: Semaphore,
    pub(super) manifest_permits: Semaphore,
}

impl PublisherState {
    /// Fails if the signing key is weak or the mail settings are invalid.
    pub fn new(config: &PublisherConfig) -> anyhow::Result<Self> {
        Ok(Self {
            public_url: config.public_url.clone(),
            trusted_proxy_count: config.trusted_proxy_count,
            signing_key: SigningKey::new(config.signing_key.as_deref().unwrap_or_default())?,
            mailer: Mailer::from_config(config)?,
            counters: watch::Sender::default(),
            sign_in_limit: ClientRateLimit::new(
                10,
                Duration::from_mins(1),
                "10 sign-in attempts a minute",
            ),
            scan_upload_limit: ClientRateLimit::new(
                30,
                Duration::from_hours(1),
                "30 scan uploads an hour",
            ),
            scan_quota: Arc::new(ScanQuota::new(config.scan_quota_mb)),
            password_check_permits: Semaphore::new(MAX_CONCURRENT_PASSWORD_CHECK_COUNT),
            manifest_permits: Semaphore::new(MAX_CONCURRENT_MANIFEST_COUNT),
        })
    }
}
