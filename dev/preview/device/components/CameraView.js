import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

const WIDTH_PX = 900;
const HEIGHT_PX = 1200;

function drawTestPicture(context) {
  const gradient = context.createLinearGradient(0, 0, WIDTH_PX, HEIGHT_PX);
  gradient.addColorStop(0, 'slategray');
  gradient.addColorStop(1, 'midnightblue');
  context.fillStyle = gradient;
  context.fillRect(0, 0, WIDTH_PX, HEIGHT_PX);
  context.fillStyle = 'white';
  context.font = '56px sans-serif';
  context.textAlign = 'center';
  context.fillText('Test picture', WIDTH_PX / 2, HEIGHT_PX / 2);
}

const CameraView = ({ ref, style }) => {
  const canvasRef = useRef(null);

  useEffect(() => drawTestPicture(canvasRef.current.getContext('2d')), []);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const blob = await new Promise(resolve =>
        canvasRef.current.toBlob(resolve, 'image/jpeg'),
      );
      return URL.createObjectURL(blob);
    },
  }));

  return (
    <View style={style}>
      <canvas
        ref={canvasRef}
        width={WIDTH_PX}
        height={HEIGHT_PX}
        style={canvasStyle}
      />
    </View>
  );
};

const canvasStyle = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

export default CameraView;
