//! The command line and the environment variables.

use std::net::IpAddr;
use std::num::NonZeroU32;
use std::path::PathBuf;

use clap::{ArgAction, Args, Parser, Subcommand};
use lettre::message::Mailbox;
use reqwest::Url;

pub use crate::text::license::License;

const DEFAULT_DATA_DIRECTORY: &str = "server/data";

#[derive(Parser)]
#[command(version, about)]
pub struct Cli {
    #[command(subcommand)]
    command: Option<Command>,
}

impl Cli {
    /// With no subcommand, `serve` runs with its settings from the environment.
    pub fn into_command(self) -> Command {
        self.command.unwrap_or_else(|| {
            Command::Serve(Box::new(ServeConfig::parse_from([env!("CARGO_PKG_NAME")])))
        })
    }
}

#[derive(Subcommand)]
pub enum Command {
    /// Migrate the database and serve the API (the default)
    Serve(Box<ServeConfig>),
    /// Create the database named in DATABASE_URL if it is missing
    CreateDatabase(DatabaseConfig),
    /// Write the OpenAPI document to standard output
    PrintOpenapi,
    /// Train the vowelizer from the stored texts now, and replace its model
    TrainVowelizer(TrainingConfig),
    /// Manage the accounts that can sign in at /publisher
    Publisher(AccountCommand),
}

#[derive(Args)]
pub struct TrainingConfig {
    #[command(flatten)]
    pub database: DatabaseConfig,
    /// The server's data directory
    #[arg(long, env = "DATA_DIRECTORY", default_value = DEFAULT_DATA_DIRECTORY)]
    pub data_directory: PathBuf,
}

#[derive(Args)]
pub struct AccountCommand {
    #[command(flatten)]
    pub database: DatabaseConfig,
    #[command(subcommand)]
    pub action: AccountAction,
}

#[derive(Subcommand)]
pub enum AccountAction {
    /// Create an account. The password is read from the terminal or standard input
    Create { email: String },
    /// Change an account's password and end its sessions
    SetPassword { email: String },
    /// Delete an account and end its sessions
    Delete { email: String },
    /// List the accounts
    List,
}

#[derive(Parser)]
pub struct ServeConfig {
    #[command(flatten)]
    pub database: DatabaseConfig,
    /// Address to listen on
    #[arg(long, env = "HOST", default_value = "127.0.0.1")]
    pub host: IpAddr,
    /// Port to listen on
    #[arg(long, env = "PORT", default_value_t = 4100)]
    pub port: u16,
    /// When to refresh the catalogue: a cron expression with seconds, in UTC
    #[arg(long, env = "CATALOG_REFRESH_SCHEDULE", default_value = "0 17 3 * * *")]
    pub catalog_refresh_schedule: String,
    /// Directory of the files that the server writes, shared by all instances
    #[arg(long, env = "DATA_DIRECTORY", default_value = DEFAULT_DATA_DIRECTORY)]
    pub data_directory: PathBuf,
    /// Whether this instance trains the vowelizer when that is due
    #[arg(long, env = "TRAIN_VOWELIZER", default_value_t = true, action = ArgAction::Set)]
    pub train_vowelizer: bool,
    #[command(flatten)]
    pub provider: ProviderConfig,
    #[command(flatten)]
    pub publisher: PublisherConfig,
}

#[derive(Args, Clone, Default)]
pub struct PublisherConfig {
    /// Required. Signs the publisher's tokens: at least 32 random characters, the same on all instances
    #[arg(
        long = "publisher-signing-key",
        env = "PUBLISHER_SIGNING_KEY",
        hide_env_values = true
    )]
    pub signing_key: Option<String>,
    /// Origin at which the publisher opens this server. Only an http origin lets the cookie travel without TLS
    #[arg(long, env = "PUBLIC_URL", value_parser = parse_http_url)]
    pub public_url: Option<Url>,
    /// Number of reverse proxies in front of this server that append to X-Forwarded-For
    #[arg(long, env = "TRUSTED_PROXY_COUNT", default_value_t = 0)]
    pub trusted_proxy_count: usize,
    /// Disk space for received scans, in megabytes. Uploads past it are told to try later
    #[arg(long, env = "SCAN_QUOTA_MB", default_value_t = 10_240)]
    pub scan_quota_mb: u32,
    /// smtps://USER:PASSWORD@HOST:465, or smtp://USER:PASSWORD@HOST:587?tls=required
    #[arg(long, env = "SMTP_URL", hide_env_values = true)]
    pub smtp_url: Option<String>,
    /// Sender of the mail about a received scan
    #[arg(long, env = "MAIL_FROM")]
    pub mail_from: Option<Mailbox>,
    /// Recipient of the mail about a received scan
    #[arg(long, env = "MAIL_TO")]
    pub mail_to: Option<Mailbox>,
}

#[derive(Args)]
pub struct DatabaseConfig {
    /// mysql://USER:PASSWORD@HOST:PORT/DATABASE
    #[arg(long, env = "DATABASE_URL", hide_env_values = true)]
    pub database_url: String,
}

#[derive(Args, Clone)]
pub struct ProviderConfig {
    /// Origin of Sefaria's API, or of a mock
    #[arg(
        long = "sefaria-base-url",
        env = "SEFARIA_BASE_URL",
        default_value = "https://www.sefaria.org",
        value_parser = parse_http_url
    )]
    pub base_url: Url,
    /// Sent to the provider as x-api-key
    #[arg(
        long = "sefaria-api-key",
        env = "SEFARIA_API_KEY",
        hide_env_values = true
    )]
    pub api_key: Option<String>,
    /// Limit on this instance's provider calls
    #[arg(
        long = "sefaria-requests-per-minute",
        env = "SEFARIA_REQUESTS_PER_MINUTE",
        default_value = "300"
    )]
    pub requests_per_minute: NonZeroU32,
    /// Timeout of one provider call, in milliseconds
    #[arg(
        long = "sefaria-timeout-ms",
        env = "SEFARIA_TIMEOUT_MS",
        default_value_t = 15_000
    )]
    pub timeout_ms: u64,
    /// Licences of the versions that may be served, separated by commas
    #[arg(
        long,
        env = "ALLOWED_LICENSES",
        value_delimiter = ',',
        ignore_case = true,
        default_value = "public-domain,cc0,cc-by,cc-by-sa,cc-by-nc"
    )]
    pub allowed_licenses: Vec<License>,
}

fn parse_http_url(value: &str) -> Result<Url, String> {
    let url = Url::parse(value).map_err(|error| error.to_string())?;
    match url.scheme() {
        "http" | "https" => Ok(url),
        scheme => Err(format!("scheme must be http or https, not {scheme}")),
    }
}
