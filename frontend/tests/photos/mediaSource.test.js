import { screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { useMediaSource } from '../../src/hooks/useMediaSource';
import { renderComponent } from '../helpers/renderScreen';
import { API_URL, TEST_TOKEN } from '../helpers/testRuntime';

function SourceProbe({ url }) {
  return <View testID="image" source={useMediaSource(url, { isThumbnail: true })} />;
}

async function getThumbnailSource(url) {
  await renderComponent(<SourceProbe url={url} />);
  return screen.getByTestId('image').props.source;
}

test('requests the thumbnail of a media path with the token', async () => {
  expect(await getThumbnailSource('/media/1')).toEqual({
    uri: `${API_URL}/media/1?variant=thumbnail`,
    headers: { Authorization: `Bearer ${TEST_TOKEN}` },
  });
});

test('adds no token to a URI outside the API', async () => {
  expect(await getThumbnailSource('file:///photo.jpg')).toEqual({ uri: 'file:///photo.jpg' });
});
