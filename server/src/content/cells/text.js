import { toNormalised } from 'postcode';

import { MAX_LINE_LENGTH, MAX_PARAGRAPHS_LENGTH, MAX_URL_LENGTH } from '../limits.js';
import { InputError } from '../problems.js';

function limitLength(text, maxLength) {
  if (text.length > maxLength) {
    throw new InputError(`has ${text.length} characters; the limit is ${maxLength}`);
  }

  return text;
}

export const lineCell = {
  parse: text => limitLength(text.replace(/\s+/g, ' '), MAX_LINE_LENGTH)
};

export const paragraphsCell = {
  parse: text => limitLength(text, MAX_PARAGRAPHS_LENGTH)
};

export const idCell = {
  parse(text) {
    if (!/^[A-Za-z0-9][A-Za-z0-9_-]{0,99}$/.test(text)) {
      throw new InputError(
        'is not an id; use up to 100 letters (a-z), digits, "-" and "_", starting with a letter or digit'
      );
    }

    return text;
  }
};

export const hashtagCell = {
  parse(text) {
    if (!/^#?[\p{L}\p{N}_]+$/u.test(text)) {
      throw new InputError('is not one hashtag; use letters, digits and "_"');
    }

    return limitLength(text.replace('#', ''), MAX_LINE_LENGTH);
  }
};

export const postcodeCell = {
  parse(text) {
    const postcode = toNormalised(text);
    if (!postcode) {
      throw new InputError('is not a full UK postcode');
    }

    return postcode;
  }
};

export const urlCell = {
  parse(text) {
    if (!/^https?:\/\/\S+$/i.test(text) || !URL.canParse(text)) {
      throw new InputError('is not a link that starts with https:// or http:// and has no spaces');
    }

    const url = new URL(text);
    if (url.username || url.password) {
      throw new InputError('holds a user name or password, which every visitor would see');
    }

    return limitLength(url.href, MAX_URL_LENGTH);
  }
};

export const pathCell = {
  parse: text => limitLength(text.replaceAll('\\', '/'), MAX_LINE_LENGTH)
};
