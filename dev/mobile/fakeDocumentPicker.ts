import type { DocumentPicker } from '@gym/mobile/src/ports/DocumentPicker';
import type { FakeContext } from './devControl';

/** Fictional member lists. Each character stands for one byte, so UTF-8 sequences are spelled out. */
const FILE_CONTENTS = {
  'Member list': [
    'Member no;First name;Surname;E-mail;Mobile;Date of birth;Plan;End date;Credits',
    '0042;Luc\xC3\xADa;Mu\xC3\xB1oz;lucia@example.com;+34 612 345 678;17/05/1990;Unlimited;31/12/2035;0',
    '0043;Pau;Ferrer;pau@example.com;+34 612 345 679;03/11/1984;Unlimited;30/06/2035;0',
    '0044;Irene;Costa;;+34 612 345 680;22/08/2001;;;8',
  ],
  'List with errors': [
    'Member no,First name,Surname,E-mail,Plan,End date,Credits',
    '0051,Alba,Serrano,alba@example.com,Unlimited,31/12/2035,0',
    '0052,Joel,Prat,joel@example.com,Unlimited,31/02/2027,0',
    '0053,Mar,Esteve,mar.example.com,,,4',
    '0054,Teo,Blanco,teo@example.com,Student,31/12/2035,0',
  ],
  'Ambiguous dates': ['First name,Surname,Date of birth', 'Nora,Gil,03/04/1992', 'Eric,Sala,11/12/1988'],
  'Unusual headings': ['Who,Reach at', 'Vera Lago,vera@example.com', 'Ian Roca,ian@example.com'],
  'Not UTF-8': ['First name,Surname', 'Luc\xEDa,Mu\xF1oz'],
};

export function createFakeDocumentPicker({ controls }: FakeContext): DocumentPicker {
  const control = controls.addControl('Document picker', [
    'Member list',
    'List with errors',
    'Ambiguous dates',
    'Unusual headings',
    'Not UTF-8',
    'Cancelled',
  ]);

  return {
    async pickSpreadsheet() {
      const choice = control.getValue();
      if (choice === 'Cancelled') {
        return null;
      }
      const content = FILE_CONTENTS[choice].join('\r\n');
      return { uri: `data:text/csv;base64,${btoa(content)}`, name: 'members.csv', byteCount: content.length };
    },
  };
}
