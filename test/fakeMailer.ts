/** Records mail. While `isDown` is true, sending fails. */
export function createFakeMailer() {
  return {
    mails: [],
    isDown: false,
    async sendMail(mail) {
      if (this.isDown) {
        throw new Error('Fake mailer is down');
      }
      this.mails.push(mail);
    },
  };
}
