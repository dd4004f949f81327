//! Limits each client's requests. The counts are in memory only.

use std::collections::{HashMap, VecDeque};
use std::net::{IpAddr, Ipv6Addr};
use std::sync::{Mutex, MutexGuard, PoisonError};
use std::time::{Duration, Instant};

use crate::error::{AppError, AppResult};

/// An IPv6 subscriber has a whole /64 network.
const IPV6_NETWORK_MASK: u128 = u128::MAX << 64;

/// Implements neither `Debug` nor `Display`, so that an address cannot reach a log.
#[derive(Clone, Copy, PartialEq, Eq, Hash)]
pub struct ClientKey(IpAddr);

impl From<IpAddr> for ClientKey {
    fn from(address: IpAddr) -> Self {
        Self(match address.to_canonical() {
            IpAddr::V6(address) => {
                Ipv6Addr::from_bits(address.to_bits() & IPV6_NETWORK_MASK).into()
            }
            address => address,
        })
    }
}

/// A sliding window: no period of length `window` has more than `max_count` accepted requests.
/// A token bucket would accept almost twice as many in its first period.
pub(super) struct ClientRateLimit {
    max_count: usize,
    window: Duration,
    description: &'static str,
    /// The times of the accepted requests, oldest first.
    times_by_client: Mutex<HashMap<ClientKey, VecDeque<Instant>>>,
}

impl ClientRateLimit {
    pub fn new(max_count: usize, window: Duration, description: &'static str) -> Self {
        Self {
            max_count,
            window,
            description,
            times_by_client: Mutex::default(),
        }
    }

    /// A refused request is not counted, so repeating it does not extend the wait.
    pub fn count_request(&self, client: ClientKey, now: Instant) -> AppResult<()> {
        let mut times_by_client = self.lock_times();
        let times = times_by_client.entry(client).or_default();
        times.retain(|&time| now - time < self.window);
        if times.len() >= self.max_count {
            return Err(AppError::RateLimited {
                limit: self.description,
                retry_after: times[0] + self.window - now,
            });
        }
        times.push_back(now);
        Ok(())
    }

    pub fn remove_idle_clients(&self, now: Instant) {
        let mut times_by_client = self.lock_times();
        times_by_client
            .retain(|_, times| times.back().is_some_and(|&time| now - time < self.window));
        times_by_client.shrink_to_fit();
    }

    fn lock_times(&self) -> MutexGuard<'_, HashMap<ClientKey, VecDeque<Instant>>> {
        self.times_by_client
            .lock()
            .unwrap_or_else(PoisonError::into_inner)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const CLIENT: ClientKey = ClientKey(IpAddr::V6(Ipv6Addr::LOCALHOST));

    fn create_limit() -> ClientRateLimit {
        ClientRateLimit::new(3, Duration::from_secs(60), "3 a minute")
    }

    #[test]
    fn no_window_has_more_than_the_limit() {
        let (limit, start) = (create_limit(), Instant::now());
        let is_accepted = |&seconds: &u64| {
            limit
                .count_request(CLIENT, start + Duration::from_secs(seconds))
                .is_ok()
        };

        let accepted: Vec<u64> = [0, 1, 50, 51, 59, 60, 60, 61, 109, 110]
            .into_iter()
            .filter(is_accepted)
            .collect();

        assert_eq!(accepted, [0, 1, 50, 60, 61, 110]);
    }

    #[test]
    fn retry_is_due_when_the_oldest_request_leaves_the_window() {
        let (limit, start) = (create_limit(), Instant::now());
        for seconds in [0, 10, 20] {
            limit
                .count_request(CLIENT, start + Duration::from_secs(seconds))
                .unwrap();
        }

        let result = limit.count_request(CLIENT, start + Duration::from_secs(45));

        assert_eq!(result.unwrap_err().retry_after().unwrap(), "15");
    }

    #[test]
    fn address_is_kept_only_until_its_window_ends() {
        let (limit, start) = (create_limit(), Instant::now());
        limit.count_request(CLIENT, start).unwrap();

        let client_counts = [59, 60].map(|seconds| {
            limit.remove_idle_clients(start + Duration::from_secs(seconds));
            limit.lock_times().len()
        });

        assert_eq!(client_counts, [1, 0]);
    }
}
