//! Keeps provider calls under the configured rate.
//!
//! Readers and the background import have separate budgets. A background call never waits here,
//! because a reader can be sharing its result. The worker waits for their budget between steps.

use std::num::NonZeroU32;
use std::sync::atomic::{AtomicU32, Ordering};
use std::time::Duration;

use governor::{DefaultDirectRateLimiter, Quota, RateLimiter};
use tokio::sync::Mutex;
use tokio::time::{Instant, sleep, timeout};

use super::ProviderError;

/// The background import gets one part in this many of the rate.
const BACKGROUND_RATE_DIVISOR: u32 = 4;
/// A request fails instead of waiting longer than this for the budget or for `Retry-After`.
const MAX_WAIT: Duration = Duration::from_secs(5);

#[derive(Clone, Copy, Debug)]
pub enum Priority {
    Reader,
    Background,
}

pub struct Throttle {
    background_call_interval: Duration,
    reader_limiter: DefaultDirectRateLimiter,
    background_limiter: DefaultDirectRateLimiter,
    uncounted_background_call_count: AtomicU32,
    paused_until: Mutex<Instant>,
}

impl Throttle {
    pub fn new(requests_per_minute: NonZeroU32) -> Self {
        let background_rate = requests_per_minute.get() / BACKGROUND_RATE_DIVISOR;
        let reader_rate = requests_per_minute.get() - background_rate;
        Self {
            background_call_interval: create_quota(background_rate).replenish_interval(),
            reader_limiter: RateLimiter::direct(create_quota(reader_rate)),
            background_limiter: RateLimiter::direct(
                create_quota(background_rate).allow_burst(NonZeroU32::MIN),
            ),
            uncounted_background_call_count: AtomicU32::new(0),
            paused_until: Mutex::new(Instant::now()),
        }
    }

    pub async fn acquire_permit(&self, priority: Priority) -> Result<(), ProviderError> {
        let retry_after = self.get_remaining_pause().await;
        if retry_after > MAX_WAIT {
            return Err(ProviderError::RateLimited { retry_after });
        }
        if !retry_after.is_zero() {
            sleep(retry_after).await;
        }
        match priority {
            Priority::Reader => timeout(MAX_WAIT, self.reader_limiter.until_ready())
                .await
                .map_err(|_| ProviderError::RateLimited {
                    retry_after: MAX_WAIT,
                }),
            Priority::Background => {
                self.uncounted_background_call_count
                    .fetch_add(1, Ordering::Relaxed);
                Ok(())
            }
        }
    }

    /// Waits until the background budget covers the calls made so far and any pause is over.
    pub async fn wait_for_background_budget(&self) {
        for _ in 0..self
            .uncounted_background_call_count
            .swap(0, Ordering::Relaxed)
        {
            self.background_limiter.until_ready().await;
        }
        sleep(self.get_remaining_pause().await).await;
    }

    /// The least time in which the background budget allows `call_count` calls.
    pub fn estimate_background_duration(&self, call_count: u32) -> Duration {
        self.background_call_interval * call_count
    }

    /// Stops all calls for `duration`, as the provider's `Retry-After` asks.
    pub async fn pause_calls(&self, duration: Duration) {
        let mut paused_until = self.paused_until.lock().await;
        *paused_until = (*paused_until).max(Instant::now() + duration);
    }

    async fn get_remaining_pause(&self) -> Duration {
        self.paused_until
            .lock()
            .await
            .saturating_duration_since(Instant::now())
    }
}

fn create_quota(requests_per_minute: u32) -> Quota {
    Quota::per_minute(NonZeroU32::new(requests_per_minute).unwrap_or(NonZeroU32::MIN))
}

#[cfg(test)]
mod tests {
    use futures_util::FutureExt;

    use super::*;

    #[tokio::test]
    async fn background_calls_do_not_delay_a_reader() {
        let throttle = Throttle::new(NonZeroU32::new(4).unwrap());
        for _ in 0..100 {
            throttle.acquire_permit(Priority::Background).await.unwrap();
        }

        let permit = throttle.acquire_permit(Priority::Reader).now_or_never();

        assert!(matches!(permit, Some(Ok(()))));
    }

    #[tokio::test]
    async fn reader_waits_once_the_budget_is_spent() {
        let throttle = Throttle::new(NonZeroU32::MIN);
        throttle.acquire_permit(Priority::Reader).await.unwrap();

        let permit = throttle.acquire_permit(Priority::Reader).now_or_never();

        assert!(permit.is_none());
    }
}
