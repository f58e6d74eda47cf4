import gzip
from typing import Annotated

from fastapi import APIRouter, HTTPException, Path, Query, Request, Response, status
from pydantic import BeforeValidator
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncEngine

from sprueline_catalog import limits
from sprueline_catalog.database import run_read
from sprueline_catalog.schemas import (
    CATALOG_ID_PATTERN,
    CatalogKit,
    ErrorMessage,
    Grade,
    Health,
    KitSummary,
)
from sprueline_catalog.search.queries import search_kits
from sprueline_catalog.tables import kit_documents, kits

DEFAULT_RESULT_COUNT = 20

SELECT_ANY_KIT = select(kits.c.catalog_id).limit(1)
SELECT_DOCUMENT = select(kit_documents.c.json_digest, kit_documents.c.compressed_json).where(
    kit_documents.c.catalog_id == bindparam("catalog_id")
)

router = APIRouter(
    responses={503: {"model": ErrorMessage, "description": "The database is unavailable."}}
)


def get_engine(request: Request) -> AsyncEngine:
    engine: AsyncEngine = request.state.engine
    return engine


@router.get("/health", operation_id="getHealth")
async def get_health(request: Request) -> Health:
    """Succeeds when the migrated database answers."""
    await run_read(get_engine(request), lambda connection: connection.execute(SELECT_ANY_KIT))
    return Health(status="ok")


@router.get("/catalog", operation_id="searchCatalog")
async def search_catalog(
    request: Request,
    q: Annotated[str, Query(max_length=limits.SEARCH_TEXT_LENGTH, pattern=r"^[^\x00]*$")] = "",
    grade: Annotated[Grade | None, BeforeValidator(lambda value: value or None), Query()] = None,
    limit: Annotated[int, Query(ge=1, le=limits.RESULT_COUNT)] = DEFAULT_RESULT_COUNT,
    offset: Annotated[int, Query(ge=0, le=limits.RESULT_OFFSET)] = 0,
) -> list[KitSummary]:
    """Lists the kits that match `q`, closest first, or all kits by name when `q` is empty."""
    return await run_read(
        get_engine(request), lambda connection: search_kits(connection, q, grade, limit, offset)
    )


@router.get(
    "/catalog/{catalogId}",
    operation_id="getCatalogKit",
    response_model=CatalogKit,
    responses={
        304: {"description": "The kit still has the ETag given in If-None-Match."},
        404: {"model": ErrorMessage, "description": "No kit has this catalogId."},
    },
)
async def get_catalog_kit(
    request: Request,
    catalog_id: Annotated[
        str,
        Path(alias="catalogId", max_length=limits.CATALOG_ID_LENGTH, pattern=CATALOG_ID_PATTERN),
    ],
) -> Response:
    """Returns a kit's whole definition."""
    result = await run_read(
        get_engine(request),
        lambda connection: connection.execute(SELECT_DOCUMENT, {"catalog_id": catalog_id}),
    )
    document = result.one_or_none()
    if document is None:
        raise HTTPException(status.HTTP_404_NOT_FOUND, f"No kit has catalogId {catalog_id}.")
    return build_document_response(request, document.json_digest, document.compressed_json)


def build_document_response(request: Request, digest: str, compressed_json: bytes) -> Response:
    # The ETag is weak because the compressed and the plain body share it.
    headers = {"ETag": f'W/"{digest}"', "Cache-Control": "no-cache", "Vary": "Accept-Encoding"}
    if f'"{digest}"' in request.headers.get("If-None-Match", ""):
        return Response(status_code=status.HTTP_304_NOT_MODIFIED, headers=headers)
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        headers["Content-Encoding"] = "gzip"
        return Response(compressed_json, media_type="application/json", headers=headers)
    return Response(
        gzip.decompress(compressed_json), media_type="application/json", headers=headers
    )
