mod api;
use api::*;
use utoipa::OpenApi;
#[utoipa::path(get, path="/health", operation_id="getHealth", responses((status=200, body=Health),(status="default", body=ApiError)))]
fn a(){}
#[utoipa::path(get, path="/books", operation_id="getCatalog", responses((status=200, body=Catalog),(status="default", body=ApiError)))]
fn b(){}
#[utoipa::path(get, path="/books/{id}/sections", operation_id="getBookContents", params(("id"=String, Path)), responses((status=200, body=BookContents),(status="default", body=ApiError)))]
fn c(){}
#[utoipa::path(get, path="/sections/{id}", operation_id="getSection", params(("id"=String, Path),("commentators"=Option<String>, Query)), responses((status=200, body=Section),(status="default", body=ApiError)))]
fn d(){}
#[derive(OpenApi)]
#[openapi(paths(a,b,c,d))]
struct D;
fn main(){println!("{}", D::openapi().to_pretty_json().unwrap());}
