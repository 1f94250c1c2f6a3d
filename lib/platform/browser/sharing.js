export default {
  async send({uri, name}) {
    Object.assign(document.createElement('a'), {
      href: uri,
      download: name,
    }).click();
  },
};
