import base64

from cryptography.fernet import Fernet
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF

from houselights.core.settings import Settings


def create_token_cipher(settings: Settings) -> Fernet:
    """Derive the refresh tokens' key from SECRET_KEY. Changing it makes members reconnect."""
    key_derivation = HKDF(SHA256(), length=32, salt=None, info=b"spotify-refresh-token")
    key = key_derivation.derive(settings.secret_key.get_secret_value().encode())
    return Fernet(base64.urlsafe_b64encode(key))
