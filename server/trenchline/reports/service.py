from trenchline.errors import ValidationFailedError
from trenchline.features.models import Feature, FeatureStatus
from trenchline.reports.models import FieldReport, ReviewState
from trenchline.reports.schemas import FieldReportCreate
from trenchline.sync.base_schemas import Values
from trenchline.sync.change_set import ChangeSet
from trenchline.work.models import Task, TaskStatus
from trenchline.work.service import force_progress_if_done


def create_report(changes: ChangeSet, payload: FieldReportCreate, values: Values) -> FieldReport:
    """Store the report and apply it to the task or feature from which it was filed.

    `payload` still names a subject that was deleted meanwhile; `values` links to None instead.
    """
    values = values | {
        "captured_at": payload.captured_at or changes.changed_at,
        "review_state": ReviewState.PENDING,
    }
    if task := changes.find(Task, payload.task_id):
        values["feature_id"] = values["feature_id"] or task.feature_id
        values["subject_name"] = payload.subject_name or task.title
        report = changes.create(FieldReport, values)
        _apply_effect(changes, report, task, _get_task_effect(report, task))
        return report

    if payload.task_id is None and (feature := changes.find(Feature, payload.feature_id)):
        values["subject_name"] = payload.subject_name or feature.name
        report = changes.create(FieldReport, values)
        if report.status:
            _apply_effect(changes, report, feature, {"status": FeatureStatus(report.status)})
        return report

    return changes.create(FieldReport, values)


def review_report(changes: ChangeSet, report: FieldReport, values: Values) -> None:
    state = values.get("review_state", report.review_state)
    note = values.get("review_note", report.review_note)
    if state is ReviewState.RETURNED and not (note and note.strip()):
        raise ValidationFailedError("payload.reviewNote: required when reviewState is returned")

    is_reviewed = state is not ReviewState.PENDING
    reviewer = {
        "reviewed_by": changes.user_id if is_reviewed else None,
        "reviewed_at": changes.changed_at if is_reviewed else None,
    }
    changes.update(report, values | reviewer)


def _get_task_effect(report: FieldReport, task: Task) -> Values:
    effect: Values = {}
    if report.status:
        effect["status"] = TaskStatus(report.status)
    if report.progress is not None:
        effect["progress"] = report.progress
    return force_progress_if_done(task.status, effect) if effect else {}


def _apply_effect(
    changes: ChangeSet, report: FieldReport, subject: Task | Feature, effect: Values
) -> None:
    # Clamped, so that a device whose clock is ahead cannot suppress later reports.
    captured_at = min(report.captured_at, changes.now)
    is_outdated = subject.status_changed_at and captured_at < subject.status_changed_at
    if effect and not is_outdated:
        # The time advances even if the values are equal, so arrival order does not matter.
        changes.update(subject, effect | {"status_changed_at": captured_at}, report.id)
