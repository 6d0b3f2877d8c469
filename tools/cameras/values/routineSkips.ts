/** Reasons to skip a row that are no fault of the file, and often hold for thousands. */
export const ROUTINE_SKIPS = {
  abroad: 'outside the Netherlands',
  mobile: 'mobile checks are reported, not imported',
  redLight: 'checks red lights, not speed',
  sectionPart: 'part of a section',
  noCamera: 'not a speed camera',
};

export const isRoutine = (reason: string) =>
  Object.values(ROUTINE_SKIPS).includes(reason);

/** Otherwise the file says that no such camera stands there. A wrong digit can put one abroad. */
export const mayBeTypo = (reason: string) =>
  reason === ROUTINE_SKIPS.abroad || !isRoutine(reason);
