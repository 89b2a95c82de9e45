"""Three-way merge of a PUT body into the stored record."""

from pydantic.alias_generators import to_camel

from alecrim.errors import ConflictError
from alecrim.records.resource import FieldValues


def select_changed_values(
    stored: FieldValues, submitted: FieldValues, base: FieldValues | None
) -> FieldValues:
    """Return the submitted fields that differ from both base and stored.

    Raise ConflictError when another write changed one of those fields since base was read.
    Without base, every submitted field overwrites the stored one.
    """
    base = stored if base is None else base
    changed = {
        name: value for name, value in submitted.items() if base[name] != value != stored[name]
    }
    conflicts = {to_camel(name): "changed" for name in changed if stored[name] != base[name]}
    if conflicts:
        raise ConflictError(
            "Fields changed since baseValues were read", code="edit_conflict", fields=conflicts
        )
    return changed
