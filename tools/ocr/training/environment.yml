# The environment of the line model's and the layout model's training tools.
name: nekudot-ocr
channels:
  - conda-forge
dependencies:
  - python=3.12
  - numpy=2.5.4
  - onnx=1.21.0
  - onnxruntime=1.24.2
  - opencv=4.13.0
  - pillow=12.3.0
  - pytorch-cpu=2.10.0
  - ruff=0.16.9
  - pip
  - pip:
      - freetype-py==2.5.1
      - rapidfuzz==4.1.0
      - uharfbuzz==0.57.0
