use axum::body::Body;
use axum::http::Request;
use nekudot_server::services::publisher::accounts::create_account;
use scraper::{ElementRef, Html, Selector};
use sqlx::MySqlPool;

use super::library::build_genesis;
use super::scan::SCAN_PATH;
use super::{MultipartBody, TestApp, TestResponse};

pub const EMAIL: &str = "publisher@example.org";
pub const PASSWORD: &str = "correct horse battery";

/// A browser that is signed in to the console.
pub struct Console {
    pub app: TestApp,
    /// `name=value`
    pub cookie: String,
}

pub fn build_form_request(uri: &str, fields: &[(&str, &str)]) -> Request<Body> {
    Request::post(uri)
        .header("content-type", "application/x-www-form-urlencoded")
        .body(serde_urlencoded::to_string(fields).unwrap().into())
        .unwrap()
}

pub async fn post_credentials(app: &TestApp, email: &str, password: &str) -> TestResponse {
    let fields = [("email", email), ("password", password)];
    app.send_request(build_form_request("/publisher/sign-in", &fields))
        .await
}

impl TestResponse {
    pub fn list_texts(&self, selector: &str) -> Vec<String> {
        self.map_elements(selector, |element| {
            element.text().collect::<String>().trim().to_owned()
        })
    }

    pub fn list_attributes(&self, selector: &str, name: &str) -> Vec<String> {
        self.map_elements(selector, |element| element.attr(name).unwrap().to_owned())
    }

    /// The path to which the response redirects, without its query.
    pub fn get_redirect_path(&self) -> &str {
        let location = self
            .headers
            .get("location")
            .expect("response is a redirect");
        location.to_str().unwrap().split('?').next().unwrap()
    }

    fn map_elements(&self, selector: &str, convert: impl Fn(ElementRef) -> String) -> Vec<String> {
        let document = Html::parse_document(str::from_utf8(&self.body).unwrap());
        document
            .select(&Selector::parse(selector).unwrap())
            .map(convert)
            .collect()
    }
}

impl Console {
    pub async fn start(pool: MySqlPool) -> Self {
        create_account(&pool, EMAIL, PASSWORD).await.unwrap();
        let app = TestApp::start(pool, &[build_genesis()]).await;
        let response = post_credentials(&app, EMAIL, PASSWORD).await;
        let cookie = response.headers["set-cookie"]
            .to_str()
            .unwrap()
            .split(';')
            .next()
            .unwrap();
        Self {
            cookie: cookie.to_owned(),
            app,
        }
    }

    pub async fn send_request(&self, mut request: Request<Body>) -> TestResponse {
        request
            .headers_mut()
            .insert("cookie", self.cookie.parse().unwrap());
        self.app.send_request(request).await
    }

    pub async fn get_page(&self, uri: &str) -> TestResponse {
        self.send_request(Request::get(uri).body(Body::empty()).unwrap())
            .await
    }

    pub async fn post_form(&self, uri: &str, fields: &[(&str, &str)]) -> TestResponse {
        self.send_request(build_form_request(uri, fields)).await
    }

    pub async fn decide_scan(&self, revision: &str, decision: &str) -> TestResponse {
        let fields = [("version", revision), ("decision", decision)];
        self.post_form(&format!("{SCAN_PATH}/decision"), &fields)
            .await
    }

    /// Returns the id of the new category.
    pub async fn add_category(&self, title: &str) -> String {
        self.post_form("/publisher/categories", &[("title_en", title)])
            .await;
        let page = self.get_page("/publisher/books/new").await;
        page.list_attributes("option", "value").pop().unwrap()
    }

    pub async fn upload_book(&self, title: &str, file_name: &str, bytes: &[u8]) -> TestResponse {
        let body = MultipartBody::default()
            .add_text("title_en", title)
            .add_text("category_id", &self.add_category("Essays").await)
            .add_file("file", file_name, bytes);
        self.send_request(body.into_request("/publisher/books/new"))
            .await
    }

    /// Uploads a book named Letters and returns its id.
    pub async fn add_book(&self, text: &str) -> String {
        extract_book_id(
            &self
                .upload_book("Letters", "book.txt", text.as_bytes())
                .await,
        )
    }

    pub async fn add_published_book(&self, text: &str) -> String {
        let id = self.add_book(text).await;
        self.change_status(&id, "publish").await;
        id
    }

    /// `change` is `publish`, `withdraw` or `discard`.
    pub async fn change_status(&self, book_id: &str, change: &str) {
        let version = self.get_book_version(book_id).await;
        let uri = format!("/publisher/books/{book_id}/status");
        let response = self
            .post_form(&uri, &[("version", &version), ("change", change)])
            .await;
        assert_eq!(response.status, 303);
    }

    pub async fn replace_text(&self, book_id: &str, text: &str) {
        let body = MultipartBody::default()
            .add_text("version", &self.get_book_version(book_id).await)
            .add_file("file", "book.txt", text.as_bytes());
        let request = body.into_request(&format!("/publisher/books/{book_id}/replace"));
        assert_eq!(self.send_request(request).await.status, 303);
    }

    pub async fn get_book_version(&self, book_id: &str) -> String {
        let page = self.get_page(&format!("/publisher/books/{book_id}")).await;
        page.list_attributes("[name=version]", "value").remove(0)
    }
}

pub fn extract_book_id(redirect: &TestResponse) -> String {
    redirect
        .get_redirect_path()
        .trim_start_matches("/publisher/books/")
        .to_owned()
}
