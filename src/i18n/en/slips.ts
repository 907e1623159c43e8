import type * as italian from '../it/slips';

export const words: typeof italian.words = {
  paperType: 'Type of slip',
  papers: {
    cbill: {
      title: 'pagoPA and CBILL',
      short: 'pagoPA, CBILL',
      usedFor: 'Local taxes, fines, school and utilities',
      code: 'Notice code',
      drawing:
        'On the notice, the CBILL code and the notice code are beside the QR code; the amount is at the top right.',
    },
    mav: {
      title: 'MAV slip',
      short: 'MAV',
      usedFor: 'Service charges, tuition and instalments',
      code: 'MAV code',
      drawing:
        'On the slip, the MAV code opens the bottom line; the amount is at the top right.',
    },
    rav: {
      title: 'RAV slip',
      short: 'RAV',
      usedFor: 'Demands from a tax collector',
      code: 'RAV code',
      drawing:
        'On the slip, the RAV code opens the bottom line; the amount is at the top right.',
    },
    blank: {
      title: 'Blank postal slip',
      short: 'Blank',
      usedFor: 'Filled in by you, to a postal account',
      drawing:
        'On the slip, the account number and the amount are at the top, with the payee and the reason below.',
    },
    premarked: {
      title: 'Pre-marked slip',
      short: 'Pre-marked',
      usedFor: 'A printed postal slip, type 896 or 674',
      code: 'Slip code',
      drawing:
        'On the slip, the account number and the amount are at the top; the 18-digit code opens the bottom line.',
    },
    arrow: {
      title: 'Arrow slip',
      short: 'Arrow',
      usedFor: 'A bank slip with the creditor’s IBAN',
      drawing:
        'On the slip, the amount is at the top, the IBAN in the middle, and the payment ID and CINs on the bottom line.',
    },
  },
  creditorCode: 'CBILL or creditor tax code',
  postalAccount: 'Postal account',
  holder: 'Payee',
  creditor: 'Creditor',
  reason: 'Reason',
  paidBy: 'Paid by',
  codeline: 'Code line',
  codelineHint:
    'Copy the codes just as they are printed. Each CIN is a single character.',
  paymentCode: 'Payment ID',
  amountCin: 'Amount CIN',
  middleCin: 'Intermediate CIN',
  overallCin: 'Overall CIN',
  exemptionCode: 'Exemption code',
  looksMistyped: 'The check digits don’t match: check the code again.',
  amountIsFixed: 'The current amount, set by the creditor',
  dueBy: 'Due {{day}}',
  changed: {
    title: 'The amount has changed',
    message:
      'The notice says {{printed}}, but today the creditor asks for {{due}}.',
  },
  status: {
    paid: 'Notice already paid',
    expired: 'Notice expired',
    unknown: 'Notice not found',
  },
  scan: {
    title: 'Scan a code',
    viewfinder: 'Camera view',
    aim: 'Hold the code in the centre',
    reads:
      'QR codes, Data Matrix and barcodes on notices, slips and transfer requests.',
    torch: 'Torch',
    byHand: 'Enter details manually',
    whichPaper: 'What are you paying?',
    openSettings: 'Open Settings',
    unrecognised: {
      title: 'Code not recognised',
      message: 'Try another code on the paper, or type its details.',
    },
    several: {
      title: 'More than one code',
      message: 'Move closer to the instalment that you want to pay.',
    },
    denied: {
      title: 'Limpida needs the camera',
      message:
        'We use it only to read the codes on notices and slips: no picture is saved or sent. You can allow it in your phone’s Settings.',
    },
    broken: {
      title: 'The camera will not start',
      message:
        'Another app may be using it. Close that and try again, or type the details.',
    },
  },
};

export const errors: typeof italian.errors = {
  noticeNumberFormat: 'A notice code has 18 digits: it is beside the QR code.',
  billCodeFormat: 'Use only letters and digits, 36 at most.',
  creditorCodeFormat:
    'Enter the 5-character CBILL code or the creditor’s 11-digit tax code.',
  postalCodeFormat: 'The code has 18 digits: it starts the bottom line.',
  postalAccountFormat:
    'Enter the number after “sul C/C n.”, up to 12 digits. For an IBAN, make a transfer.',
  mavRavFormat:
    'The code has 17 digits. If it has 18 and does not start with 0, it may be a pagoPA notice.',
  arrowIdFormat: 'The payment ID has 21 characters.',
  oneCharacter: 'Enter a single letter or digit.',
  noticeUnknown:
    'The creditor has no notice with these codes. Check them against the paper.',
  noticeExpired:
    'This notice can no longer be paid. Ask the creditor for a new one.',
  amountChanged: 'The amount due is now {{dueCents}}. Check it and continue.',
};
