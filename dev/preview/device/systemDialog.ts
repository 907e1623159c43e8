interface SystemDialog<Answer> {
  title: string;
  content: string | HTMLElement;
  /** The label of each answer's button, the main one first. */
  answers: [Answer, string][];
  dark?: boolean;
  signal?: AbortSignal;
}

const element = <Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
) => Object.assign(document.createElement(tag), properties);

/** Stands in for a sheet that the phone draws above the app. Escape answers with nothing. */
export function askSystemDialog<const Answer extends string>({
  title,
  content,
  answers,
  dark,
  signal,
}: SystemDialog<Answer>) {
  const form = element('form', { method: 'dialog' });
  form.append(
    typeof content === 'string'
      ? element('p', { textContent: content })
      : content,
    ...answers.map(([value, textContent], index) =>
      element('button', { value, textContent, formNoValidate: index > 0 }),
    ),
  );
  const dialog = element('dialog', {
    className: 'system-dialog',
    ariaLabel: title,
  });
  if (dark !== undefined) dialog.style.colorScheme = dark ? 'dark' : 'light';
  dialog.append(element('h2', { textContent: title }), form);
  document.body.append(dialog);
  dialog.showModal();
  signal?.addEventListener('abort', () => dialog.remove());

  return new Promise<Answer | ''>(resolve =>
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue as Answer | '');
    }),
  );
}
