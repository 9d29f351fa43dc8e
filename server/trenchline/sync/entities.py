from enum import StrEnum


class Entity(StrEnum):
    PROJECT = "project"
    MEMBERSHIP = "membership"
    FEATURE = "feature"
    UNIT = "unit"
    WORK_PACKAGE = "workPackage"
    TASK = "task"
    FIELD_REPORT = "fieldReport"
    COMMENT = "comment"
    DOCUMENT = "document"
    SCAN = "scan"
    MEASUREMENT = "measurement"
    EXPORT = "export"


class Operation(StrEnum):
    CREATE = "create"
    UPDATE = "update"
    DELETE = "delete"
