const FIRST_CODES_OF_LONGER_FORMS = [0x80, 0x800, 0x10000];

/** How many bytes a text takes in UTF-8. */
export const utf8Length = (text: string) =>
  [...text].reduce((bytes, character) => {
    const code = character.codePointAt(0) ?? 0;
    return (
      bytes +
      1 +
      FIRST_CODES_OF_LONGER_FORMS.filter(first => code >= first).length
    );
  }, 0);
