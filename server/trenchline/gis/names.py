from collections.abc import Iterable


def make_names_unique(names: Iterable[str], max_byte_count: int = 255) -> list[str]:
    """Shorten names and number the repeated ones, ignoring case as GIS formats do."""
    unique_names: dict[str, str] = {}
    for name in names:
        candidate = _truncate(name, max_byte_count)
        number = 1
        while candidate.lower() in unique_names:
            number += 1
            suffix = f"_{number}"
            candidate = _truncate(name, max_byte_count - len(suffix)) + suffix
        unique_names[candidate.lower()] = candidate
    return list(unique_names.values())


def _truncate(name: str, max_byte_count: int) -> str:
    return name.encode()[:max_byte_count].decode(errors="ignore")
