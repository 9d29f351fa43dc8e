from collections.abc import Iterator

import pytest

from trenchline.accounts.passwords import password_context

MIN_BCRYPT_ROUNDS = 4


@pytest.fixture(autouse=True)
def reduce_hash_cost() -> Iterator[None]:
    configuration = password_context.to_dict()
    password_context.update(bcrypt_sha256__rounds=MIN_BCRYPT_ROUNDS)
    yield
    password_context.load(configuration)
