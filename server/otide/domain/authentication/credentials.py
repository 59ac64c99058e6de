"""Generation and hashing of codes, and signing of session tokens."""

import asyncio
import hmac
import secrets
from functools import cache
from uuid import UUID

import jwt
from passlib.hash import pbkdf2_sha256
from pydantic import SecretStr

from otide.core.errors import DomainError, ErrorCode

TOKEN_ALGORITHM = "HS256"


def generate_code() -> str:
    return f"{secrets.randbelow(1_000_000):06}"


def _sign_code(code: str, secret_key: SecretStr) -> str:
    # A million candidates are quick to search, so a leaked hash must be useless without the key.
    return hmac.new(secret_key.get_secret_value().encode(), code.encode(), "sha256").hexdigest()


async def hash_code(*, code: str, secret_key: SecretStr) -> str:
    return await asyncio.to_thread(pbkdf2_sha256.hash, _sign_code(code, secret_key))


async def verify_code_hash(*, code: str, code_hash: str, secret_key: SecretStr) -> bool:
    return await asyncio.to_thread(pbkdf2_sha256.verify, _sign_code(code, secret_key), code_hash)


@cache
def _load_token_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), TOKEN_ALGORITHM)


def encode_session_token(*, session_id: UUID, secret_key: SecretStr) -> str:
    """Sign a token without an expiry claim: the session row decides expiry and revocation."""
    return jwt.encode({"sub": str(session_id)}, _load_token_key(secret_key))


def decode_session_token(*, token: str, secret_key: SecretStr) -> UUID:
    try:
        claims = jwt.decode(token, _load_token_key(secret_key), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise DomainError(
            ErrorCode.SESSION_EXPIRED, "The bearer token is missing or invalid"
        ) from error
    return UUID(claims["sub"])
