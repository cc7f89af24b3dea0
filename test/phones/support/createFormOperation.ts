/** An operation on a random form for which `isEligible` holds. Without one, it is skipped. */
export const createFormOperation = (isEligible, changeForm) => context => {
  const form = context.pick(context.forms.filter(isEligible));
  return form !== undefined && changeForm(form, context);
};
