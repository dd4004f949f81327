use std::convert::Infallible;
use std::io::IsTerminal;
use std::net::SocketAddr;
use std::process::ExitCode;

use anyhow::Context;
use axum::serve::{IncomingStream, ListenerExt};
use clap::Parser;
use nekudot_server::config::{Cli, Command, ServeConfig, TrainingConfig};
use nekudot_server::middleware::HttpService;
use nekudot_server::models::database;
use nekudot_server::publisher_command::run_account_command;
use nekudot_server::routes;
use nekudot_server::services::publisher::{PublisherState, changes, mail, maintenance};
use nekudot_server::services::{AppState, download, scheduler, vowels, worker};
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};
use tokio::task::JoinSet;
use tower::service_fn;
use tracing_subscriber::EnvFilter;

const DEFAULT_LOG_FILTER: &str = "warn,nekudot_server=info";

/// The system allocator took a sixth of the processor time of a cached response.
#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

#[tokio::main]
async fn main() -> ExitCode {
    tracing_subscriber::fmt()
        .with_env_filter(
            EnvFilter::try_from_default_env().unwrap_or_else(|_| DEFAULT_LOG_FILTER.into()),
        )
        .with_ansi(std::io::stdout().is_terminal())
        .init();

    match run_command(Cli::parse().into_command()).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn run_command(command: Command) -> anyhow::Result<()> {
    match command {
        Command::Serve(config) => run_server(*config).await?,
        Command::CreateDatabase(config) => database::create_database(&config.database_url).await?,
        Command::PrintOpenapi => println!("{}", routes::build_openapi().to_pretty_json()?),
        Command::TrainVowelizer(config) => run_training(config).await?,
        Command::Publisher(command) => run_account_command(command).await?,
    }
    Ok(())
}

async fn run_training(config: TrainingConfig) -> anyhow::Result<()> {
    let pool = database::open_pool(&config.database.database_url).await?;
    let outcome = vowels::training::train_vowelizer(&pool, &config.data_directory).await?;
    tracing::info!(?outcome, "vowelizer training ended");
    Ok(())
}

async fn run_server(config: ServeConfig) -> anyhow::Result<()> {
    let publisher = PublisherState::new(&config.publisher)?;
    let pool = database::open_pool(&config.database.database_url).await?;
    let state = AppState::new(pool, &config.provider, &config.data_directory, publisher)?;
    let listener = TcpListener::bind((config.host, config.port))
        .await
        .with_context(|| format!("cannot listen on {}:{}", config.host, config.port))?;
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;

    let mut scheduler =
        scheduler::start_scheduler(&state, &config.catalog_refresh_schedule).await?;
    let mut workers = JoinSet::new();
    workers.spawn(worker::run_worker(state.clone()));
    workers.spawn(download::worker::run_worker(state.clone()));
    workers.spawn(changes::run_monitor(state.clone()));
    workers.spawn(mail::run_worker(state.clone()));
    workers.spawn(maintenance::run_worker(state.clone()));
    if config.train_vowelizer {
        workers.spawn(vowels::worker::run_worker(
            state.clone(),
            config.database.database_url,
        ));
    }

    tracing::info!("listening on http://{}", listener.local_addr()?);
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::warn!(%error, "cannot set TCP_NODELAY");
        }
    });
    let service = HttpService::new(state);
    let accept_connection = service_fn(move |stream: IncomingStream<'_, _>| {
        let peer_address: &SocketAddr = stream.remote_addr();
        std::future::ready(Ok::<_, Infallible>(service.connect_peer(peer_address.ip())))
    });
    axum::serve(listener, accept_connection)
        .with_graceful_shutdown(async move {
            tokio::select! {
                _ = interrupt.recv() => {}
                _ = terminate.recv() => {}
            }
        })
        .await?;

    // An interrupted job is claimed again when its lease ends.
    workers.abort_all();
    Ok(scheduler.shutdown().await?)
}
