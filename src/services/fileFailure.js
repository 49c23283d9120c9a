/** A failure on the phone itself, in the shape of a refusal: trying again later would not mend it. */
export const fileFailure = code => ({code, refused: true});
