const ofAFile = {
  import_no_file: [
    400,
    'No file arrived. Choose a CSV file and send it again.',
  ],
  import_too_large: [
    413,
    'This file is larger than {{max}} MB. Split it into smaller files.',
  ],
  import_too_many_rows: [
    413,
    'This file has more than {{max}} rows. Split it into smaller files.',
  ],
  import_too_many_columns: [422, 'This file has more than {{max}} columns.'],
  import_not_utf8: [
    422,
    'This file cannot be read. Open it in your spreadsheet and save as CSV UTF-8.',
  ],
  import_no_rows: [422, 'This file has no rows to import.'],
  import_missing_columns: [
    422,
    'These columns are missing from the file: {{columns}}.',
  ],
  import_column_twice: [
    422,
    'Two columns are headed “{{column}}”. Rename or remove one.',
  ],
  import_broken_quotes: [
    422,
    'Row {{row}} has a quotation mark that opens a cell and does not close it properly.',
  ],
  import_row_too_long: [
    422,
    'Row {{row}} is too long. Look there for a quotation mark that is never closed.',
  ],
  import_month_first: [
    422,
    'The dates in this file are month first: row {{row}} has {{value}}. Save them day first, such as 31/01/2004, and send it again.',
  ],
  import_file_gone: [410, 'The server no longer has this file. Send it again.'],
  import_busy: [
    409,
    'Another file is being imported. Try again when it has finished.',
  ],
  import_not_reversible: [
    422,
    'Only a batch that saved Service Book events can be reversed.',
  ],
  import_own_batch: [
    403,
    'This batch has entries in your own Service Book. Another administrator must reverse it.',
  ],
  job_interrupted: [
    503,
    'This stopped before it was finished. Start it again.',
  ],
};

const ofARow = {
  import_missing_value: 'This required value is missing.',
  import_totals_row: 'This is a row of totals, not a record.',
  import_extra_cells:
    'This row has more cells than the header. Put quotation marks round any cell that holds a comma.',
  import_spreadsheet_error:
    'The spreadsheet saved an error in place of this value.',
  import_invalid_date: 'This is not a real date. Write it like 25/04/1998.',
  import_serial_date:
    'A spreadsheet saved this date as a number. Format the column as a date.',
  import_unclear_year:
    'This year fits no working life in either century. Write all four digits.',
  import_invalid_month:
    'This is not a month. Write it like Mar 2026 or 2026-03.',
  import_invalid_number: 'This is not a number. Write it like 1,23,100 or 5.5.',
  import_unclear_number:
    'The point could mark thousands or a fraction. Write the number without it.',
  import_paise: 'Amounts are kept in whole rupees.',
  import_damaged_number:
    'A spreadsheet has rewritten this as a number, and digits may be lost. Format the column as text and type it again.',
  import_lost_zeros:
    'A spreadsheet may have dropped the leading zeros of {{employeeCode}}. Format the column as text and type it again.',
  import_unknown_choice: 'This must be one of: {{choices}}.',
  import_unknown_employee: 'No employee has this code.',
  import_unknown_office: 'No office has this name.',
  import_unclear_office:
    'Several offices have this name. Put its parent first, like “Dewas > Block Office”.',
  import_office_circle:
    'The offices above this one lead round in a circle, or number more than {{max}}.',
  import_invalid_details: 'Details that start with { must be a JSON object.',
  import_given_twice: 'This row gives two different values for {{name}}.',
  import_after_service:
    'This is in the future, and after retirement on {{retirementDate, date}}.',
  import_future_month: 'This month is still to come.',
  import_over_principal:
    'This is more than the principal of {{principal, rupees}}.',
  import_wrong_total:
    'The lines of this row add up to {{total, rupees}}. Head any other line “Earning: …”, “Deduction: …” or “Loan: …”.',
  import_too_many_lines:
    'A slip can have at most {{max}} earnings and {{max}} deductions.',
  import_unknown_loan:
    'The employee had no such loan in this month. Import the loan first, or head the column “Deduction: …” if it is repaid.',
  import_unclear_loan:
    'The employee has several such loans, and this is the instalment of none or of more than one.',
  import_conflict:
    'This record is already present, or higher in the file, with another value here.',
};

export const refusals = {
  ...ofAFile,
  ...Object.fromEntries(
    Object.entries(ofARow).map(([code, text]) => [code, [422, text]]),
  ),
};
