import { useEffect, useImperativeHandle } from 'react';
import { Image, Pressable, Text, View } from 'react-native';

const PdfView = props => <View testID="pdf-view" {...props} />;

// A test picks a date with fireEvent(datePicker, 'change', 'YYYY-MM-DD').
const DatePicker = props => <View testID="date-picker" {...props} />;

const ProtectedImage = ({ url, headers, ...imageProps }) => (
  <Image
    testID="protected-image"
    {...imageProps}
    source={{ uri: url, headers }}
  />
);

const OptionPicker = ({ options, value, onChange, accessibilityLabel }) => (
  <View testID="option-picker" accessibilityLabel={accessibilityLabel}>
    {options.map(option => (
      <Pressable
        key={option.value}
        accessibilityRole="radio"
        accessibilityState={{ checked: option.value === value }}
        onPress={() => onChange(option.value)}
      >
        <Text>{option.label}</Text>
      </Pressable>
    ))}
  </View>
);

export function createFakeComponents({ hasCamera, createPhoto }) {
  const CameraView = ({ ref, onUnavailable, style }) => {
    useImperativeHandle(ref, () => ({
      takePhoto: async () => createPhoto().uri,
    }));
    useEffect(() => {
      if (!hasCamera) {
        onUnavailable();
      }
    }, [onUnavailable]);
    return <View testID="camera-view" style={style} />;
  };

  return { CameraView, DatePicker, OptionPicker, PdfView, ProtectedImage };
}
