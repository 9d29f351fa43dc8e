/** The name of the task's feature, or null if the title already contains it. */
export function getFeatureCaption(task: {
  title: string;
  featureName: string | null;
}): string | null {
  return task.featureName && !task.title.includes(task.featureName) ? task.featureName : null;
}
