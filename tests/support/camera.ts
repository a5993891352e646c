/** A script for the page: a camera that shows whatever picture the test holds up. */
export const stagedCamera = ({ width = 640, height = 480, framesPerSecond = 15 }) => `
  const canvas = Object.assign(document.createElement('canvas'), { width: ${width}, height: ${height} });
  const pen = canvas.getContext('2d');
  let scene = [];
  function draw() {
    pen.reset();
    pen.fillStyle = scene[0]?.ground ?? '#999';
    pen.fillRect(0, 0, canvas.width, canvas.height);
    for (const { image, x = canvas.width / 2, y = canvas.height / 2, width = 300, turn = 0, slant = 0, blur } of scene) {
      const height = (width * image.height) / image.width;
      pen.resetTransform();
      pen.translate(x, y);
      pen.rotate((turn * Math.PI) / 180);
      pen.transform(1, 0, slant, 1 - slant, 0, 0);
      pen.filter = blur ? 'blur(' + blur + 'px)' : 'none';
      pen.imageSmoothingQuality = 'medium';
      pen.drawImage(image, -width / 2, -height / 2, width, height);
    }
  }
  setInterval(draw, ${1000 / framesPerSecond});
  window.cameraStreams = [];
  navigator.mediaDevices.getUserMedia = async () => cameraStreams[cameraStreams.push(canvas.captureStream()) - 1];
  window.holdUp = async (pictures) => {
    const next = pictures.map((picture) => ({ ...picture, image: Object.assign(new Image(), { src: picture.src }) }));
    await Promise.all(next.map(({ image }) => image.decode()));
    scene = next;
    window.shownAt = performance.now();
    draw();
  };`;

/** Shows the staged camera several `[png, conditions]` at once. `x` and `y` place a picture's centre. */
export const holdUpAll = (page, pictures) =>
  page.evaluate(
    (scene) => window.holdUp(scene),
    pictures.map(([png, conditions]) => ({
      ...conditions,
      src: `data:image/png;base64,${png.toString('base64')}`,
    })),
  );

/** Shows a PNG to the staged camera, or nothing when there is none. */
export const holdUp = (page, png, conditions) => holdUpAll(page, png ? [[png, conditions]] : []);
