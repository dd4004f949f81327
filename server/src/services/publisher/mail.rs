//! Mails the publisher about each received scan. A job is retried until it succeeds.

use std::time::Duration;

use anyhow::{Context, anyhow, bail};
use askama::Template;
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use reqwest::Url;

use crate::config::PublisherConfig;
use crate::models::database::enforce_query_timeout;
use crate::models::mail_job::{claim_job, delete_job, postpone_job};
use crate::models::scan::{ScanRecord, find_scan};
use crate::services::AppState;

const POLL_INTERVAL: Duration = Duration::from_secs(2);
const DELIVERY_TIMEOUT: Duration = Duration::from_secs(60);
/// Doubles with each failure of a job, up to `MAX_RETRY_DELAY`.
const FIRST_RETRY_DELAY: Duration = Duration::from_secs(5);
const MAX_RETRY_DELAY: Duration = Duration::from_secs(3600);

pub(super) struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
    recipient: Mailbox,
    public_url: Url,
}

#[derive(Template)]
#[template(path = "scan_mail.txt")]
struct MailBody<'a> {
    scan: &'a ScanRecord,
    scan_url: Url,
}

impl Mailer {
    /// Returns `None` if `SMTP_URL` is not set.
    pub fn from_config(config: &PublisherConfig) -> anyhow::Result<Option<Self>> {
        let Some(smtp_url) = &config.smtp_url else {
            return Ok(None);
        };
        let (Some(sender), Some(recipient), Some(public_url)) = (
            config.mail_from.clone(),
            config.mail_to.clone(),
            config.public_url.clone(),
        ) else {
            bail!("SMTP_URL requires MAIL_FROM, MAIL_TO and PUBLIC_URL");
        };
        // The library's message can quote the URL, which holds the password.
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url)
            .map_err(|_| anyhow!("SMTP_URL must have the form smtps://USER:PASSWORD@HOST:PORT"))?
            .build();
        Ok(Some(Self {
            transport,
            sender,
            recipient,
            public_url,
        }))
    }

    async fn send_notification(&self, scan: &ScanRecord) -> anyhow::Result<()> {
        let kind = if scan.is_update { "Updated" } else { "New" };
        let scan_url = self
            .public_url
            .join(&format!("/publisher/scans/{}", scan.id))?;
        // A repeated delivery has the same id, so that a mail program can drop it.
        let message_id = format!("<{}@{}>", scan.content_id, self.sender.email.domain());
        let message = Message::builder()
            .from(self.sender.clone())
            .to(self.recipient.clone())
            .subject(format!("{kind} scan: {}", scan.title))
            .message_id(Some(message_id))
            .header(ContentType::TEXT_PLAIN)
            .body(MailBody { scan, scan_url }.render()?)?;
        tokio::time::timeout(DELIVERY_TIMEOUT, self.transport.send(message))
            .await
            .context("SMTP delivery timed out")??;
        Ok(())
    }
}

pub async fn run_worker(state: AppState) {
    if state.publisher.mailer.is_none() {
        tracing::warn!("SMTP_URL is not set, so this instance leaves mail to the publisher queued");
        return;
    }
    loop {
        match run_next_job(&state).await {
            Ok(true) => continue,
            Ok(false) => {}
            Err(error) => tracing::warn!(%error, "cannot update the mail queue"),
        }
        tokio::time::sleep(POLL_INTERVAL).await;
    }
}

/// Runs the job that has waited longest. Returns false if none is due.
pub async fn run_next_job(state: &AppState) -> sqlx::Result<bool> {
    let Some(mailer) = &state.publisher.mailer else {
        return Ok(false);
    };
    let Some(mut job) = enforce_query_timeout(claim_job(&state.pool)).await? else {
        return Ok(false);
    };
    // A later revision has a job of its own.
    let scan = enforce_query_timeout(find_scan(&state.pool, &job.scan_id))
        .await?
        .filter(|scan| scan.revision == job.revision);
    if let Some(scan) = scan
        && let Err(error) = mailer.send_notification(&scan).await
    {
        let delay = FIRST_RETRY_DELAY.saturating_mul(2_u32.saturating_pow(job.failure_count));
        job.failure_count += 1;
        tracing::warn!(
            error = format!("{error:#}"),
            job.failure_count,
            "cannot mail the publisher"
        );
        enforce_query_timeout(postpone_job(&state.pool, &job, delay.min(MAX_RETRY_DELAY))).await?;
        return Ok(true);
    }
    enforce_query_timeout(delete_job(&state.pool, &job)).await?;
    Ok(true)
}
