module.exports = api => {
  const apiUrl = process.env.MENDWAY_API_URL;
  if (api.env('production') && !apiUrl?.startsWith('https://')) {
    throw new Error(
      `A release needs an https:// MENDWAY_API_URL, not ${apiUrl}.`,
    );
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      [
        'transform-inline-environment-variables',
        {include: ['MENDWAY_API_URL']},
      ],
      'react-native-worklets/plugin',
    ],
  };
};
