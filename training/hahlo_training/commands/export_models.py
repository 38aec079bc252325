"""Export the averaged weights of all networks as ONNX files."""

import argparse
from pathlib import Path

import onnx
import torch

from hahlo_training.networks.checkpoints import load_checkpoint
from hahlo_training.networks.detector import Detector
from hahlo_training.networks.measurer import Measurer
from hahlo_training.tensors import DETECTOR_ROW_COUNT, STRIP_COLUMN_COUNT, STRIP_ROW_COUNT

OPSET_VERSION = 18


def remove_debug_metadata(path: Path) -> None:
    """Drop the exporter's stack traces, which hold paths of the training machine."""
    model = onnx.load(path)
    for node in model.graph.node:
        del node.metadata_props[:]
    onnx.save(model, path)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint_directory", type=Path)
    parser.add_argument("output_directory", type=Path)
    arguments = parser.parse_args()

    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    detector_path = arguments.output_directory / "detector.onnx"
    torch.onnx.export(
        load_checkpoint(Detector(), arguments.checkpoint_directory),
        (torch.rand(1, 3, DETECTOR_ROW_COUNT, 256),),
        detector_path,
        input_names=["panorama"],
        output_names=["candidates"],
        dynamic_shapes=({3: 32 * torch.export.Dim("block_count", min=2)},),
        opset_version=OPSET_VERSION,
        external_data=False,
    )
    remove_debug_metadata(detector_path)

    measurer_path = arguments.output_directory / "measurer.onnx"
    torch.onnx.export(
        load_checkpoint(Measurer(), arguments.checkpoint_directory),
        (torch.rand(2, 3, STRIP_ROW_COUNT, STRIP_COLUMN_COUNT),),
        measurer_path,
        input_names=["strips"],
        output_names=["trunks"],
        dynamic_shapes=({0: torch.export.Dim("strip_count")},),
        opset_version=OPSET_VERSION,
        external_data=False,
    )
    remove_debug_metadata(measurer_path)


if __name__ == "__main__":
    main()
